import { useState, type ComponentType, type ReactElement } from 'react';

import type { InlinePickerProps, PickRequest } from '../../device/datePicker';
import { reportFailure } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { useWords } from '../../i18n/words';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Sheet, type Closable } from '../../ui/overlay/Sheet';

type Question = { title: string; request: PickRequest; onPick: (value: Date) => void };

type PickerSheetProps = Question & Closable & { Picker: ComponentType<InlinePickerProps> };

function PickerSheet({ Picker, title, request, onPick, onClose }: PickerSheetProps): ReactElement {
  const { t, language } = useWords();
  const [value, setValue] = useState(request.value);
  function finish(): void {
    onClose();
    onPick(value);
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} testID="picker-done" onPress={finish} />}
    >
      <Column centered>
        <Picker {...request} value={value} onPick={setValue} label={title} locale={language} />
      </Column>
    </Sheet>
  );
}

/** Asks for a date or a time in the platform's own way. Render `sheet` wherever `ask` is used. */
export function useDatePicker(): { ask: (question: Question) => void; sheet: ReactElement | null } {
  const { datePicker } = useServices();
  const [question, setQuestion] = useState<Question | null>(null);

  if (datePicker.kind === 'inline') {
    const sheet = question && (
      <PickerSheet {...question} Picker={datePicker.Picker} onClose={() => setQuestion(null)} />
    );
    return { ask: setQuestion, sheet };
  }
  return {
    sheet: null,
    ask({ request, onPick }) {
      datePicker.open(request).then(
        (value) => value && onPick(value),
        (error) => reportFailure('open', error),
      );
    },
  };
}

import type { ReactElement } from 'react';

import { ChoiceSheet } from './overlay/ChoiceSheet';
import { useDisclosure } from './overlay/useDisclosure';
import { Row, type RowProps } from './Row';
import type { ChoiceProps } from './Segmented';

type ChoiceRowProps<Value> = ChoiceProps<Value> & Pick<RowProps, 'icon' | 'testID'>;

/** Shows what is chosen, and opens a sheet to choose again. */
export function ChoiceRow<Value>({ icon, testID, ...choice }: ChoiceRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const current = choice.options.find(({ value }) => value === choice.chosen);
  return (
    <>
      <Row
        icon={icon}
        testID={testID}
        title={choice.label}
        value={current?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ChoiceSheet {...choice} onClose={sheet.close} />}
    </>
  );
}

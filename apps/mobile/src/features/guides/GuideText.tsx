import type { ReactElement } from 'react';
import { View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { space, typeface } from '../../theme/scale';
import { themedStyles } from '../../theme/usePalette';

type GuideTextProps = { markdown: string };

const stayOffline = (): boolean => false;

export function GuideText({ markdown }: GuideTextProps): ReactElement {
  const styles = useStyles();
  const rules: RenderRules = {
    heading2: ({ key }, children) => (
      <View key={key} accessible role="heading" aria-level={2} style={styles.headingBlock}>
        {children}
      </View>
    ),
  };
  return (
    <Markdown style={styles} rules={rules} onLinkPress={stayOffline}>
      {markdown}
    </Markdown>
  );
}

const useStyles = themedStyles((palette) => {
  const marker = {
    marginLeft: 0,
    marginRight: space.sm,
    color: palette.accent,
    fontWeight: '700',
  } as const;
  return {
    body: { ...typeface.reading, color: palette.text },
    headingBlock: { marginTop: space.lg, marginBottom: space.sm },
    heading2: { ...typeface.strong, color: palette.accent },
    paragraph: { marginTop: 0, marginBottom: space.sm },
    list_item: { marginBottom: space.sm },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
  };
});

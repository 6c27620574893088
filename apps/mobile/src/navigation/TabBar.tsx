import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useWords } from '../i18n/words';
import type { TabRoutes } from '../screens/routes';
import { radius, size, space } from '../theme/scale';
import { themedStyles } from '../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS = {
  home: 'pulse',
  calendar: 'calendar',
  week: 'stats-chart',
  guides: 'book',
  settings: 'settings',
} as const;

// VoiceOver gives the tab role no trait, so there a tab has to be a button.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isCurrent = index === state.index;
          const ink = isCurrent ? 'accent' : 'muted';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isCurrent}
              testID={`tab-${name}`}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isCurrent && styles.current]}
            >
              <Icon name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`} size={22} ink={ink} />
              <Text variant="caption" ink={ink} tight fitted style={styles.label}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, padding: space.xs },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  current: { backgroundColor: palette.soft('accent') },
  label: { fontWeight: '600' },
}));

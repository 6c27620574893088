import type { BadgeKey } from '../../rules/badges';
import type { IconName } from '../../ui/Icon';

export const EMBLEMS: Record<BadgeKey, IconName> = {
  sessions_3: 'ribbon',
  sessions_5: 'medal',
  water_5: 'water',
  balanced: 'body',
  first_session: 'flag',
  streak_7: 'flame',
  streak_30: 'trophy',
};

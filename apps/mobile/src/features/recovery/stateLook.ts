import type { GroupState } from '../../rules/recovery';
import type { IconName } from '../../ui/Icon';

/** Each state's tone bears its name. The icon says the same without colour. */
export const STATE_ICONS: Record<GroupState, IconName> = {
  ready: 'checkmark-circle',
  resting: 'moon',
  trained: 'barbell',
};

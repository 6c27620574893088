import { isGroup, type CardioType, type Subject } from '../../rules/training';
import type { IconName } from '../../ui/Icon';
import type { IconTileProps } from '../../ui/IconTile';

const CARDIO_ICONS: Record<CardioType, IconName> = {
  walking: 'footsteps',
  running: 'walk',
  cycling: 'bicycle',
  swimming: 'help-buoy',
  rowing: 'boat',
  elliptical: 'infinite',
  jump_rope: 'fitness',
};

export function subjectLook(subject: Subject): IconTileProps {
  return isGroup(subject)
    ? { icon: 'barbell', tone: 'accent' }
    : { icon: CARDIO_ICONS[subject], tone: 'water' };
}

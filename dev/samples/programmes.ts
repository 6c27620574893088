import { GROUPS, UPPER_GROUPS, type Subject } from '@restbeat/mobile/src/rules/training';

const PUSH: Subject[] = ['chest', 'shoulders'];
const PULL: Subject[] = ['back', 'arms'];
const LOWER: Subject[] = ['legs', 'core'];

/** Common training weeks, Monday to Sunday. */
export const PROGRAMMES = {
  pushPullLegs: [PUSH, PULL, ['legs'], PUSH, PULL, ['legs'], []],
  upperLower: [UPPER_GROUPS, LOWER, [], UPPER_GROUPS, LOWER, [], []],
  fullBody: [GROUPS, [], GROUPS, [], GROUPS, [], []],
  running: [['running'], [], ['running'], ['running'], [], ['running'], ['walking']],
  mixed: [PULL, ['core', 'swimming'], PUSH, ['legs'], [], ['running'], ['legs', 'cycling']],
} satisfies Record<string, (readonly Subject[])[]>;

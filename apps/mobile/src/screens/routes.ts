import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Subject } from '../rules/training';
import type { LogStart } from '../store/slices/log';

export type TabRoutes = {
  home: undefined;
  calendar: undefined;
  week: { weeksAgo: number } | undefined;
  guides: undefined;
  settings: undefined;
};

export type StackRoutes = {
  welcome: undefined;
  setup: undefined;
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  log: LogStart | undefined;
  water: undefined;
  badges: undefined;
  body: undefined;
  guide: { subject: Subject };
  profile: undefined;
  about: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<keyof StackRoutes>
>;

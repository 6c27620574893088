import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useStored } from '../hooks/store';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AboutScreen } from '../screens/AboutScreen';
import { BadgesScreen } from '../screens/BadgesScreen';
import { BodyScreen } from '../screens/BodyScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { LogScreen } from '../screens/LogScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import type { StackRoutes } from '../screens/routes';
import { WaterScreen } from '../screens/WaterScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { selectIsOnboarded } from '../store/selectors/diary';
import { DiaryTabs } from './DiaryTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With inline requires, `getComponent` leaves a screen's code unread until it is opened. */
export function DiaryStack(): ReactElement {
  const isOnboarded = useStored(selectIsOnboarded);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="tabs" component={DiaryTabs} />
          <Stack.Screen name="log" getComponent={() => LogScreen} />
          <Stack.Screen name="water" getComponent={() => WaterScreen} />
          <Stack.Screen name="badges" getComponent={() => BadgesScreen} />
          <Stack.Screen name="body" getComponent={() => BodyScreen} />
          <Stack.Screen name="guide" getComponent={() => GuideScreen} />
          <Stack.Screen name="profile" getComponent={() => ProfileScreen} />
          <Stack.Screen name="about" getComponent={() => AboutScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="welcome" component={WelcomeScreen} />
          <Stack.Screen name="setup" getComponent={() => ProfileScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

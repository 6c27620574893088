import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { phoneServices } from './src/device/phoneServices';
import { restartInNewTimeZone } from './src/device/timeZone';

void preventAutoHideAsync();
restartInNewTimeZone(phoneServices.clock);

registerRootComponent(() => createElement(App, { services: phoneServices }));

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { Preview } from './preview/Preview';
import './preview/preview.css';

// As on a phone, a tab that is not showing is out of the page.
enableScreens();

registerRootComponent(Preview);

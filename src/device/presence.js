import { AppState } from 'react-native';

import { keepRunning } from './keepRunning';
import { dismissSheets } from './sheets';

// iOS is "inactive" under Face ID and the app switcher, which is not leaving the app.
const PLACES = { active: 'foreground', background: 'background' };

export const presence = {
  keepRunning,
  dismissSheets,
  subscribe: listener => {
    let place = PLACES[AppState.currentState] ?? 'foreground';
    const subscription = AppState.addEventListener('change', state => {
      if (!PLACES[state] || PLACES[state] === place) return;
      place = PLACES[state];
      listener(place);
    });
    return () => subscription.remove();
  },
};

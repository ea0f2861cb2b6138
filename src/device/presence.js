import { AppState } from 'react-native';

// iOS is "inactive" under Face ID and the app switcher, which is not leaving the app.
const PLACES = { active: 'foreground', background: 'background' };

export const presence = {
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

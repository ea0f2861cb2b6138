import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';

import { StartupActions } from './actions';
import { createDevice } from './device';
import { launch } from './launch';
import { i18n } from './localization';
import { Root } from './navigation';
import { StartupProblemPage } from './pages';
import { AppFrame } from './widgets';

const start = async (makeDevice, services) => {
  const app = await launch(makeDevice(), services);
  // Whatever cannot be tidied now is tried again at the next launch.
  const tidied = app.store.dispatch(StartupActions.tidyUp()).catch(() => {});
  return { store: app.store, close: () => tidied.then(app.close) };
};

/** The whole app. Tests hand in another device or other services. */
export const App = ({ makeDevice = createDevice, services }) => {
  const [tries, setTries] = useState(0);
  const [{ store, error }, setOutcome] = useState({});

  useEffect(() => {
    const starting = start(makeDevice, services);
    starting.then(setOutcome, failure => setOutcome({ error: failure }));
    return () => {
      starting.then(app => app.close()).catch(() => {});
    };
  }, [makeDevice, services, tries]);

  return (
    <I18nextProvider i18n={i18n}>
      <AppFrame>
        {store && (
          <Provider store={store}>
            <Root />
          </Provider>
        )}
        {error && <StartupProblemPage error={error} onRetry={() => setTries(tries + 1)} />}
      </AppFrame>
    </I18nextProvider>
  );
};

App.propTypes = { makeDevice: PropTypes.func, services: PropTypes.object };

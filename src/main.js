import PropTypes from 'prop-types';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';

import { RecoveryActions, StartupActions, SyncActions } from './actions';
import { createDevice } from './device';
import { createErrorLog } from './errorLog';
import { launch } from './launch';
import { i18nForScreens } from './localization';
import { Root } from './navigation';
import { ErrorBoundary, ErrorPage, StartupProblemPage } from './pages';
import { wait } from './utilities';
import { AppFrame } from './widgets';

/** A write that hangs must not keep the app from opening again. */
const LONGEST_CLOSE_MS = 1500;

/** Closes the app that was last left, which may still be finishing its sync. */
let closeLeftApp;

const start = async (device, services, options) => {
  const closing = closeLeftApp?.();
  closeLeftApp = undefined;
  if (closing) await Promise.race([closing, wait(LONGEST_CLOSE_MS)]);
  const app = await launch(device, services, options);
  // Whatever cannot be tidied now is tried again at the next launch.
  const tidied = app.store.dispatch(StartupActions.tidyUp()).catch(() => {});
  return { store: app.store, close: () => tidied.then(app.close) };
};

/**
 * Back ends the screens on Android 7 to 11 while the process lives on. The database stays open until
 * the last edit has been sent, or until the app is opened again.
 */
const leave = starting => {
  const close = async () => {
    await starting.then(app => app.close()).catch(() => {});
    if (closeLeftApp === close) closeLeftApp = undefined;
  };
  closeLeftApp = close;
  starting
    .then(app => app.store.dispatch(SyncActions.finish()))
    .catch(() => {})
    .then(close);
};

const errorPage = ({ onRetry }) => <ErrorPage onRetry={onRetry} />;
const lastResort = props => <StartupProblemPage {...props} />;

/** The whole app. Tests hand in another device or other services. */
export const App = ({ makeDevice = createDevice, services }) => {
  const device = useMemo(() => makeDevice(), [makeDevice]);
  const errorLog = useMemo(() => createErrorLog(device), [device]);
  const [options, setOptions] = useState({});
  const [{ store, error }, setOutcome] = useState({});

  useEffect(
    () =>
      device.watchUncaughtErrors(async uncaught => {
        await errorLog.add('uncaught', uncaught);
        // If a malformed record is the cause, it must not end the next launch too.
        await store?.dispatch(RecoveryActions.mendRecords()).catch(() => {});
      }),
    [device, errorLog, store]
  );

  useEffect(() => {
    const onFirstPage = early => setOutcome({ store: early });
    const starting = start(device, { ...services, errorLog }, { ...options, onFirstPage });
    starting.then(setOutcome, failure => {
      errorLog.add('launch', failure);
      setOutcome({ error: failure });
    });
    return () => leave(starting);
  }, [device, services, errorLog, options]);

  const startAgain = newOptions => {
    setOutcome({});
    setOptions(newOptions);
  };
  const logRenderError = thrown => errorLog.add('page', thrown);

  return (
    <I18nextProvider i18n={i18nForScreens}>
      <AppFrame>
        {store && (
          <Provider store={store}>
            <ErrorBoundary fallback={lastResort} onError={logRenderError}>
              <ErrorBoundary fallback={errorPage} onError={logRenderError}>
                <Root />
              </ErrorBoundary>
            </ErrorBoundary>
          </Provider>
        )}
        {error && (
          <StartupProblemPage
            error={error}
            onRetry={() => startAgain({})}
            onGiveUp={() => startAgain({ isGivenUp: true })}
          />
        )}
      </AppFrame>
    </I18nextProvider>
  );
};

App.propTypes = { makeDevice: PropTypes.func, services: PropTypes.object };

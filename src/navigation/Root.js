import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useRef } from 'react';
import { useStore } from 'react-redux';

import { useHousekeeping, usePhotoSource, usePreparedSearch, useSyncSchedule } from '../hooks';
import { ROUTES } from '../pages';
import { selectDraft } from '../selectors';
import { DialogHost, Notices, PhotoSourceContext } from '../widgets';
import { AccessGates } from './AccessGates';
import { AppNavigator } from './AppNavigator';
import { BrowserBack } from './BrowserBack';

// Finding the file can take longer than the lock waits.
const PAGES_HOLDING_A_FILE = [ROUTES.importPreview, ROUTES.restore];

/** The app once its store is filled: gates over dialogs, over pages and their notices. */
export const Root = () => {
  const store = useStore();
  const navigator = useNavigationContainerRef();
  const dialogs = useRef();
  const photoSource = usePhotoSource();
  useHousekeeping();
  usePreparedSearch();
  useSyncSchedule();

  const goHomeUnlessTyping = () => {
    if (!navigator.isReady() || selectDraft(store.getState())) return;
    if (PAGES_HOLDING_A_FILE.includes(navigator.getCurrentRoute().name)) return;
    dialogs.current.dismiss();
    if (navigator.getRootState().index > 0) navigator.dispatch(StackActions.popToTop());
  };

  return (
    <PhotoSourceContext value={photoSource}>
      <AccessGates onUnlock={goHomeUnlessTyping}>
        <DialogHost ref={dialogs}>
          <Notices>
            <BrowserBack navigation={navigator} />
            <AppNavigator ref={navigator} />
          </Notices>
        </DialogHost>
      </AccessGates>
    </PhotoSourceContext>
  );
};

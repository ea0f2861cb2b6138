import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { useHousekeeping, usePhotoSource, useSyncSchedule } from '../hooks';
import { selectDraft } from '../selectors';
import { DialogHost, Notices, PhotoSourceContext } from '../widgets';
import { AccessGates } from './AccessGates';
import { AppNavigator } from './AppNavigator';

/** The app once its store is filled: gates over dialogs, over pages and their notices. */
export const Root = () => {
  const store = useStore();
  const navigator = useNavigationContainerRef();
  const dialogs = useRef();
  const photoSource = usePhotoSource();
  const [resets, setResets] = useState(0);
  useHousekeeping();
  useSyncSchedule();

  const goHomeUnlessTyping = () => {
    if (!navigator.isReady() || selectDraft(store.getState())) return;
    dialogs.current.dismiss();
    if (navigator.getRootState().index > 0) navigator.dispatch(StackActions.popToTop());
  };

  return (
    <PhotoSourceContext value={photoSource}>
      <AccessGates onUnlock={goHomeUnlessTyping} onReset={() => setResets(count => count + 1)}>
        <DialogHost key={resets} ref={dialogs}>
          <Notices>
            <AppNavigator ref={navigator} />
          </Notices>
        </DialogHost>
      </AccessGates>
    </PhotoSourceContext>
  );
};

import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useRef, useState } from 'react';

import {
  HeldRoutesContext,
  useHousekeeping,
  usePhotoSource,
  usePreparedSearch,
  useSyncSchedule,
} from '../hooks';
import { DialogHost, Notices, PhotoSourceContext } from '../widgets';
import { AccessGates } from './AccessGates';
import { AppNavigator } from './AppNavigator';
import { BrowserBack } from './BrowserBack';

/** The app once its store is filled: gates over dialogs, over pages and their notices. */
export const Root = () => {
  const [heldRoutes] = useState(() => new Set());
  const navigator = useNavigationContainerRef();
  const dialogs = useRef();
  const photoSource = usePhotoSource();
  useHousekeeping();
  usePreparedSearch();
  useSyncSchedule();

  const goHomeUnlessHeld = () => {
    if (!navigator.isReady() || heldRoutes.size > 0 || dialogs.current.isPrompting()) return;
    dialogs.current.dismiss();
    if (navigator.getRootState().index > 0) navigator.dispatch(StackActions.popToTop());
  };

  return (
    <PhotoSourceContext value={photoSource}>
      <AccessGates onUnlock={goHomeUnlessHeld}>
        <DialogHost ref={dialogs}>
          <Notices>
            <BrowserBack navigation={navigator} />
            <HeldRoutesContext value={heldRoutes}>
              <AppNavigator ref={navigator} />
            </HeldRoutesContext>
          </Notices>
        </DialogHost>
      </AccessGates>
    </PhotoSourceContext>
  );
};

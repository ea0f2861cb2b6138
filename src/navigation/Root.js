import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  HeldRoutesContext,
  useHousekeeping,
  usePhotoSource,
  usePreparedLists,
  useSyncSchedule,
} from '../hooks';
import { selectIsOpening } from '../selectors';
import { DialogHost, Notices, PhotoSourceContext } from '../widgets';
import { AccessGates } from './AccessGates';
import { AppNavigator } from './AppNavigator';
import { BrowserBack } from './BrowserBack';
import { HeldWhileOpening } from './HeldWhileOpening';

const BackgroundWork = () => {
  useHousekeeping();
  usePreparedLists();
  useSyncSchedule();
  return null;
};

const BackgroundWorkOnceOpen = () => !useSelector(selectIsOpening) && <BackgroundWork />;

/** The app once its store holds a first page, or everything: gates over dialogs, over pages and their notices. */
export const Root = () => {
  const [heldRoutes] = useState(() => new Set());
  const navigator = useNavigationContainerRef();
  const dialogs = useRef();
  const photoSource = usePhotoSource();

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
              <HeldWhileOpening navigation={navigator}>
                <AppNavigator ref={navigator} />
              </HeldWhileOpening>
            </HeldRoutesContext>
          </Notices>
        </DialogHost>
      </AccessGates>
      <BackgroundWorkOnceOpen />
    </PhotoSourceContext>
  );
};

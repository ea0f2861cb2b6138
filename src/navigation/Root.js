import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  KeptOpenRoutesContext,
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
import { DelayPressesWhileOpening } from './DelayPressesWhileOpening';

const BackgroundWork = () => {
  useHousekeeping();
  usePreparedLists();
  useSyncSchedule();
  return null;
};

const BackgroundWorkOnceOpen = () => !useSelector(selectIsOpening) && <BackgroundWork />;

/**
 * The app, once the store has at least its first page of records. The lock and the paywall cover
 * dialogs, and dialogs cover pages and their notices.
 */
export const Root = () => {
  const [keptOpenRoutes] = useState(() => new Set());
  const navigator = useNavigationContainerRef();
  const dialogs = useRef();
  const photoSource = usePhotoSource();

  const goHomeUnlessKeptOpen = () => {
    if (!navigator.isReady() || keptOpenRoutes.size > 0 || dialogs.current.isPrompting()) return;
    dialogs.current.dismiss();
    if (navigator.getRootState().index > 0) navigator.dispatch(StackActions.popToTop());
  };

  return (
    <PhotoSourceContext value={photoSource}>
      <AccessGates onUnlock={goHomeUnlessKeptOpen}>
        <DialogHost ref={dialogs}>
          <Notices>
            <BrowserBack navigation={navigator} />
            <KeptOpenRoutesContext value={keptOpenRoutes}>
              <DelayPressesWhileOpening navigation={navigator}>
                <AppNavigator ref={navigator} />
              </DelayPressesWhileOpening>
            </KeptOpenRoutesContext>
          </Notices>
        </DialogHost>
      </AccessGates>
      <BackgroundWorkOnceOpen />
    </PhotoSourceContext>
  );
};

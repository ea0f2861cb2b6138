import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { useTask } from '../../hooks';
import { usePhotoSources } from '../shared';

/**
 * Fills the queue from the route's `source`, and removes finished photos when the page closes. If
 * the source is the camera, `takeNext` opens it again, until the user cancels it.
 */
export const useQueueIntake = () => {
  const { t } = useTranslation('photoQueue');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { source: firstSource } = useRoute().params ?? {};
  const { chooseSource, explain } = usePhotoSources();
  const task = useTask();
  const [isOpening, setIsOpening] = useState(true);
  const isShooting = useRef(false);

  const addFrom = async source => {
    const { value, cause } = await task.runWithProgress(
      options => PhotoQueueActions.add(source, options),
      { isQuiet: true }
    );
    if (cause) explain(cause);
    isShooting.current = source === 'camera' && value > 0;
    return value > 0;
  };

  // With no photos chosen and none waiting, there is nothing to show.
  const onOpen = useEffectEvent(async () => {
    if (!firstSource) await task.run(PhotoQueueActions.findMatches());
    else if (!(await addFrom(firstSource)) && navigation.isFocused()) navigation.goBack();
  });
  useEffect(() => {
    onOpen().then(() => setIsOpening(false));
    // What is not cleared now is cleared the next time.
    return () => {
      dispatch(PhotoQueueActions.clear()).catch(() => {});
    };
  }, [dispatch]);

  return {
    isFetching: isOpening || task.isBusy,
    cancel: task.cancel,
    addMore: async () => {
      const source = await chooseSource(t('addMore'));
      if (source) await addFrom(source);
    },
    takeNext: () => isShooting.current && addFrom('camera'),
  };
};

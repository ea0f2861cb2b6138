import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { DeviceActions } from '../../../actions';
import { useFeedback, useResumedDraft, useTask } from '../../../hooks';
import { photoRowOf, withPhotoRows } from '../../../records';
import { UserError } from '../../../utilities';
import { useTakePhotos } from './useTakePhotos';

/** Adds photos to a form and crops them. A form that is resumed gets the photo it was waiting for. */
export const useFormPhotos = (form, isSingle) => {
  const dispatch = useDispatch();
  const isResumed = Boolean(useResumedDraft());
  const { warn } = useFeedback();
  const { run } = useTask();
  const { takePhotos, isTaking, cancel } = useTakePhotos();
  const taken = useRef([]);

  const noteTaken = fileName => {
    form.noteTakenPhoto(fileName);
    taken.current.push(fileName);
  };
  const append = fileNames => {
    if (fileNames.length === 0) return;
    fileNames.forEach(noteTaken);
    form.setValue('photos', current =>
      withPhotoRows(isSingle ? [] : current, fileNames).map(row => ({ caption: '', ...row }))
    );
  };

  const whileSaveWaits = async work => {
    form.setIsTakingPhoto(true);
    await work().finally(() => form.setIsTakingPhoto(false));
  };

  // Android may end the app while the camera is in front.
  const beforeOpening = () => {
    form.cancelDraftWrite();
    return form.storeDraftNow();
  };
  const add = () =>
    whileSaveWaits(() =>
      takePhotos({ isMultiple: !isSingle, beforeOpening }).then(({ fileNames }) =>
        append(fileNames)
      )
    );

  const crop = ({ fileName }) =>
    whileSaveWaits(async () => {
      const { value: cropped } = await run(DeviceActions.cropPhoto(fileName));
      if (!cropped) return;
      noteTaken(cropped);
      form.setValue('photos', current =>
        current.map(photo =>
          photo.fileName === fileName ? { ...photo, ...photoRowOf(cropped) } : photo
        )
      );
    });

  const onResume = useEffectEvent(async () => {
    const { value: recovered } = await run(DeviceActions.recoverPhoto());
    if (recovered?.fileName) append([recovered.fileName]);
    else if (recovered) warn(new UserError('device:photoLost'));
  });
  useEffect(() => {
    if (isResumed) onResume();
  }, [isResumed]);

  useEffect(() => {
    const names = taken.current;
    return () => {
      dispatch(DeviceActions.releaseOriginals(names));
    };
  }, [dispatch]);

  return { add, crop, isTaking, cancel };
};

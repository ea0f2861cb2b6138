import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { DraftActions } from '../actions';

const KEEP_EVERY_MS = 400;

/** What this page had stored when the app was last ended, if it is being resumed. */
export const useResumedDraft = () => useRoute().params?.draft;

/** Keeps `draft` in the database while it `isDirty`, so that the next launch reopens this page with it. */
export const useStoredDraft = (draft, isDirty) => {
  const dispatch = useDispatch();
  const { name, params: { draft: resumed, ...params } = {} } = useRoute();
  const timer = useRef();
  const takenPhotoNames = useRef([]);

  // Losing a draft matters only if the app is ended too, and a failing save will say why.
  const keepNow = () =>
    dispatch(DraftActions.keep({ ...draft, route: { name, params } })).catch(() => {});
  /** Stops a pending write, which could otherwise bring the draft back after a save. */
  const holdDraft = () => {
    clearTimeout(timer.current);
    timer.current = undefined;
  };
  const close = () => {
    holdDraft();
    return dispatch(DraftActions.close(name, takenPhotoNames.current.splice(0))).catch(() => {});
  };

  const onTimer = useEffectEvent(() => {
    timer.current = undefined;
    return isDirty ? keepNow() : close();
  });
  useEffect(() => {
    timer.current ??= setTimeout(() => onTimer(), KEEP_EVERY_MS);
  }, [draft]);
  useEffect(() => () => clearTimeout(timer.current), []);

  return {
    keepNow,
    holdDraft,
    close,
    noteTakenPhoto: fileName => takenPhotoNames.current.push(fileName),
  };
};

import { getFocusedRouteNameFromRoute, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { DraftActions } from '../actions';

const KEEP_EVERY_MS = 400;

/** What this page had stored when the app was last ended, if it is being resumed. */
export const useResumedDraft = () => useRoute().params?.draft;

/** Keeps `draft` in the database while it `isDirty`, so that the next launch reopens this page with it, over the same tab. */
export const useStoredDraft = (draft, isDirty) => {
  const dispatch = useDispatch();
  const { name, params: { draft: resumed, ...params } = {} } = useRoute();
  const navigation = useNavigation();
  const timer = useRef();
  const takenPhotoNames = useRef([]);

  // A part of a form that has not rendered since the last keystroke must still store the latest.
  const latest = useRef();
  useLayoutEffect(() => {
    const [home] = navigation.getState().routes;
    latest.current = { ...draft, route: { name, params, tab: getFocusedRouteNameFromRoute(home) } };
  });

  // A failure is ignored: the draft matters only if the app is ended, and Save reports its own
  // error.
  const storeDraftNow = () => dispatch(DraftActions.keep(latest.current)).catch(() => {});
  /** Cancels a pending write, which could otherwise store the draft again after a save. */
  const cancelDraftWrite = () => {
    clearTimeout(timer.current);
    timer.current = undefined;
  };
  const close = () => {
    cancelDraftWrite();
    return dispatch(DraftActions.close(name, takenPhotoNames.current.splice(0))).catch(() => {});
  };

  const onTimer = useEffectEvent(() => {
    timer.current = undefined;
    return isDirty ? storeDraftNow() : close();
  });
  useEffect(() => {
    timer.current ??= setTimeout(() => onTimer(), KEEP_EVERY_MS);
  }, [draft]);
  useEffect(() => () => clearTimeout(timer.current), []);

  return {
    storeDraftNow,
    cancelDraftWrite,
    close,
    noteTakenPhoto: fileName => takenPhotoNames.current.push(fileName),
  };
};

import { useRef, useState } from 'react';

import { PhotoQueueActions } from '../../actions';
import { useTask } from '../../hooks';

const KEEP_AFTER_MS = 400;

/** The name being typed for `photo`. It is kept if the user skips the photo or closes the page. */
export const useTypedName = ({ fileName, typedName = '' }) => {
  const { run } = useTask();
  const [typed, setTyped] = useState({});
  const timers = useRef({});

  const setName = text => {
    setTyped(current => ({ ...current, [fileName]: text }));
    clearTimeout(timers.current[fileName]);
    timers.current[fileName] = setTimeout(
      () => run(PhotoQueueActions.keepName(fileName, text), { mayOverlap: true, isQuiet: true }),
      KEEP_AFTER_MS
    );
  };
  return [typed[fileName] ?? typedName, setName];
};

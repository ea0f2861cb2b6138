import { createContext, use, useEffect, useState } from 'react';

import { letScreenDraw } from '../../utilities';

/** Holds `{ locate(name, size) }`. A new value makes every photo look for its file again. */
export const PhotoSourceContext = createContext(null);

/** The address of a stored photo: undefined while it is looked up, and null if it is missing. */
export const usePhotoAddress = (name, size) => {
  const source = use(PhotoSourceContext);
  const [found, setFound] = useState(null);

  useEffect(() => {
    if (!name) return undefined;
    let isWanted = true;
    // The words are shown first, and a row that is replaced at once asks for nothing.
    letScreenDraw()
      .then(() => isWanted && source.locate(name, size))
      .catch(() => null)
      .then(address => isWanted && setFound({ name, address }));
    return () => {
      isWanted = false;
    };
  }, [source, name, size]);

  if (!name) return null;
  // A recycled row must not show its last piece's photo.
  return found?.name === name ? found.address : undefined;
};

import { toBase64 } from '@exodus/bytes/base64.js';
import PropTypes from 'prop-types';
import { useMemo } from 'react';

import { PhotoSourceContext } from '../../widgets';

/** Lets the rows inside show a workbook's pictures, which are not stored yet. */
export const SheetPictures = ({ picturesByName, children }) => {
  const source = useMemo(
    () => ({
      // The real type is found from the bytes when the picture is drawn.
      locate: async name =>
        `data:image/jpeg;base64,${toBase64(await picturesByName.get(name).read())}`,
    }),
    [picturesByName]
  );
  return <PhotoSourceContext value={source}>{children}</PhotoSourceContext>;
};

SheetPictures.propTypes = {
  picturesByName: PropTypes.instanceOf(Map),
  children: PropTypes.node,
};

import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';

import { uriOfPath } from '../disk';
import { sizeWithin } from './sizeWithin';

/** Writes a copy within the limits to the cache, and gives its path. The caller removes it. */
export const scaleJpeg = async (path, limits) => {
  const uri = uriOfPath(path);
  const size = await Image.getSize(uri);
  const copy = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size,
    displaySize: sizeWithin(size, limits),
    format: 'jpeg',
    quality: limits.quality,
  });
  return copy.path;
};

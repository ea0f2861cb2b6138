import { formatDate, translate } from '../../localization';
import { tidyLine, tidyLines } from '../../utilities';
import { yearSpanOf } from './giftAlbum';
import { COVER_LAYOUT } from './keepsakeLayout';
import { coverOf } from './photos';

/**
 * What the cover of a keepsake holds, for the printed page and for its preview. A keepsake that says
 * who should have a piece carries a `notice` that it is not a will.
 */
export const keepsakeCoverOf = (album, { title = '', dedication = '', includes = {}, today }) => ({
  title: tidyLine(title) || album.title,
  captionParts: [
    translate('common:pieces', { count: album.gifts.length }),
    yearSpanOf(album.gifts),
  ],
  dedication: tidyLines(dedication),
  notice:
    album.isMeantForList || includes.meantFor
      ? translate(`keepsake:notAWill.${album.isMeantForList ? 'meantFor' : 'album'}`, {
          date: formatDate(today),
        })
      : undefined,
  photoNames: [...new Set(album.gifts.map(gift => coverOf(gift.piece)))]
    .filter(Boolean)
    .slice(0, COVER_LAYOUT.mostPhotos),
});

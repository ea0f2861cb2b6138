import { useAreAmountsHidden } from '../../hooks';
import { excerptOf } from './excerpts';

const maskedExcerptOf = cell => excerptOf(cell).replace(/\d/g, '•');

/** Returns a function that quotes a raw cell. Any may hold an amount, so digits hide with amounts. */
export const useSheetCellText = () => (useAreAmountsHidden() ? maskedExcerptOf : excerptOf);

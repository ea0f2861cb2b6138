import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AS_NEW, matchIdOf } from '../../actions';
import { selectPieces } from '../../selectors';
import { useDialogs } from '../../widgets';
import { useRowText } from './useRowText';

const KINDS_OF_PIECES = ['new', 'unsure', 'changed', 'known', 'deleted'];

/** Returns a function that gives the `PreviewRow` props of a plan's row. One at a time is open. */
export const useRowProps = (plan, { onTick, onAnswer }) => {
  const { t } = useTranslation('csv');
  const dialogs = useDialogs();
  const pieces = useSelector(selectPieces);
  const text = useRowText(plan);
  const [openId, onOpen] = useState();

  const onMatch = async row => {
    const options = pieces.map(piece => ({
      value: piece.id,
      label: piece.name,
      detail: text.purchaseOf(piece),
      isSelected: piece.id === row.stored?.id,
    }));
    const answer = await dialogs.choose({
      title: t('questions.match', { place: row.place }),
      options: [
        { value: AS_NEW, label: t('rows.asNew'), isSelected: row.kind === 'new' },
        ...options,
      ],
    });
    if (answer) onAnswer({ [matchIdOf(row)]: answer });
  };

  return row => ({
    ...{ row, plan, text, onOpen, onTick, isOpen: row.id === openId },
    onMatch: pieces.length > 0 && KINDS_OF_PIECES.includes(row.kind) ? onMatch : undefined,
  });
};

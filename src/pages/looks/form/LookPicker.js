import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToday } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { ActionButton } from '../../../widgets';
import { PiecePicker } from '../../shared';
import { describePlannedDay, describeWhereabouts } from '../lookText';
import { useGiversGifts } from '../plans/useGiversGifts';
import { usePiecesOf } from '../usePiecesOf';
import { useWhereabouts } from '../plans/useWhereabouts';

/**
 * The page on which the pieces of a `look` are chosen. Gifts from its people come first, and a plan
 * says where the chosen pieces are.
 */
export const LookPicker = ({ look: { name, plannedFor, people }, selected, onToggle, onDone }) => {
  const { t } = useTranslation('looks');
  const today = useSelector(selectToday);
  const whereabouts = useWhereabouts(usePiecesOf({ jewelryIds: [...selected] }));
  const gifts = useGiversGifts(people);
  const notes = useMemo(
    () =>
      new Map(
        gifts.flatMap(giver =>
          giver.pieces.map(({ id }) => [id, t('plan.from', { name: giver.name })])
        )
      ),
    [gifts, t]
  );
  const firstIds = useMemo(() => [...notes.keys()], [notes]);

  return (
    <PiecePicker
      title={name.trim() || t('choosePieces')}
      footer={<ActionButton variant="filled" title={t('common:done')} onPress={onDone} />}
      isSuggesting
      selected={selected}
      firstIds={firstIds}
      notes={notes}
      caption={
        plannedFor &&
        joinParts(describePlannedDay(plannedFor, today), describeWhereabouts(whereabouts))
      }
      onToggle={onToggle}
    />
  );
};

LookPicker.propTypes = {
  look: PropTypes.object.isRequired,
  selected: PropTypes.instanceOf(Set).isRequired,
  onToggle: PropTypes.func.isRequired,
  onDone: PropTypes.func.isRequired,
};

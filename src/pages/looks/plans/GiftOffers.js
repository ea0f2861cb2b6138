import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { bareNameOf } from '../../../records';
import { MenuRow, SectionCard } from '../../../widgets';
import { LookPieceRow } from '../LookPieceRow';
import { useGiversGifts } from './useGiversGifts';

const MOST_OFFERED = 3;

/** The gifts from a plan's `people` that are not among `chosenIds`. The picker shows the rest. */
export const GiftOffers = ({ people, chosenIds, onAdd, onSeeAll }) => {
  const { t } = useTranslation('looks');
  return useGiversGifts(people).map(({ name, pieces }) => {
    const offered = pieces.filter(piece => !chosenIds.includes(piece.id));
    return (
      offered.length > 0 && (
        <SectionCard key={name} title={t('plan.giftsFrom', { name: bareNameOf(name) })}>
          {offered.slice(0, MOST_OFFERED).map((piece, index) => (
            <LookPieceRow
              key={piece.id}
              piece={piece}
              index={index}
              action={{
                icon: 'plus',
                tone: 'accent',
                label: t('common:addNamed', { name: piece.name }),
                onPress: () => onAdd(piece),
              }}
            />
          ))}
          {offered.length > MOST_OFFERED && (
            <MenuRow
              tone="accent"
              title={t('plan.allGifts', { count: pieces.length })}
              endIcon="chevron-right"
              onPress={onSeeAll}
            />
          )}
        </SectionCard>
      )
    );
  });
};

GiftOffers.propTypes = {
  people: PropTypes.arrayOf(PropTypes.string),
  chosenIds: PropTypes.arrayOf(PropTypes.string).isRequired,
  onAdd: PropTypes.func.isRequired,
  onSeeAll: PropTypes.func.isRequired,
};

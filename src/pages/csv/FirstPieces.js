import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, SectionCard } from '../../widgets';
import { PreviewRow } from './PreviewRow';
import { useRowProps } from './useRowProps';

const PIECES_SHOWN = 3;

/** The first new pieces as they will be saved, and the way to all the rows. */
export const FirstPieces = ({ plan, onTick, onAnswer, onSeeAll }) => {
  const { t } = useTranslation('csv');
  const propsOf = useRowProps(plan, { onTick, onAnswer });
  const first = useMemo(
    () => plan.rows.filter(({ kind }) => kind === 'new').slice(0, PIECES_SHOWN),
    [plan.rows]
  );
  if (first.length === 0) return null;

  return (
    <SectionCard title={t('firstPieces')}>
      {first.map((row, index) => (
        <PreviewRow key={row.id} isInCard index={index} {...propsOf(row)} />
      ))}
      <MenuRow
        title={t('rows.seeAll')}
        tone="accent"
        endIcon="chevron-right"
        onPress={() => onSeeAll('all')}
      />
    </SectionCard>
  );
};

FirstPieces.propTypes = {
  plan: PropTypes.object.isRequired,
  onTick: PropTypes.func.isRequired,
  onAnswer: PropTypes.func.isRequired,
  onSeeAll: PropTypes.func.isRequired,
};

import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, SectionCard, SwitchRow } from '../../widgets';
import { PreviewRow } from './PreviewRow';
import { useRowProps } from './useRowProps';

const PIECES_SHOWN = 5;

/** The pieces whose rows have changed, with a tick for each value. */
export const ChangedPieces = ({ plan, onTick, onAnswer, onSeeAll }) => {
  const { t } = useTranslation('csv');
  const propsOf = useRowProps(plan, { onTick, onAnswer });
  const changed = useMemo(() => plan.rows.filter(({ kind }) => kind === 'changed'), [plan.rows]);
  const count = changed.length;
  if (count === 0) return null;
  const changes = changed.flatMap(row => row.changes);

  return (
    <SectionCard title={t('changed.title', { count })}>
      {changes.length > 1 && (
        <SwitchRow
          title={t('changed.takeAll')}
          isOn={changes.every(plan.isAccepted)}
          onChange={isOn => onTick(changes, isOn)}
        />
      )}
      {changed.slice(0, PIECES_SHOWN).map((row, index) => (
        <PreviewRow key={row.id} isInCard index={index} {...propsOf(row)} />
      ))}
      {count > PIECES_SHOWN && (
        <MenuRow
          title={t('changed.seeAll')}
          tone="accent"
          endIcon="chevron-right"
          onPress={() => onSeeAll('changed')}
        />
      )}
    </SectionCard>
  );
};

ChangedPieces.propTypes = {
  plan: PropTypes.object.isRequired,
  onTick: PropTypes.func.isRequired,
  onAnswer: PropTypes.func.isRequired,
  onSeeAll: PropTypes.func.isRequired,
};

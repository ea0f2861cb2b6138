import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, SectionCard, SwitchRow } from '../../widgets';
import { PreviewRow } from './PreviewRow';
import { useRowProps } from './useRowProps';

const PIECES_SHOWN = 5;

/** The pieces that are here with other values, what would change, and the offer to update them. */
export const ChangedPieces = ({ plan, onFate, onSeeAll }) => {
  const { t } = useTranslation('csv');
  const propsOf = useRowProps(plan, onFate);
  const changed = useMemo(() => plan.rows.filter(({ kind }) => kind === 'changed'), [plan.rows]);
  const count = changed.length;
  if (count === 0) return null;

  return (
    <SectionCard title={t('changed.title', { count })}>
      <SwitchRow
        title={t('changed.update', { count })}
        detail={t('changed.hint')}
        isOn={plan.updated.length === count}
        onChange={isOn => onFate(changed, isOn ? 'update' : 'skip')}
      />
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
  onFate: PropTypes.func.isRequired,
  onSeeAll: PropTypes.func.isRequired,
};

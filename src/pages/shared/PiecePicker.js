import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findEntries, selectEntriesByLastWorn, selectLabels } from '../../selectors';
import { ChipRow, EmptyState, RowList, SearchField } from '../../widgets';
import { FilterChip } from './FilterChip';
import { NoMatches } from './NoMatches';
import { PieceRow } from './PieceRow';
import { useLabelFilter } from './useFilter';

/**
 * Owned pieces to tick: those ticked when it opened, then the recently worn, then the rest. The
 * order holds still while she ticks.
 */
export const PiecePicker = ({ selected, hiddenIds, onToggle }) => {
  const { t } = useTranslation('jewelry');
  const entries = useSelector(selectEntriesByLastWorn);
  const labels = useSelector(selectLabels);
  const [firstIds] = useState(selected);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState();
  const categoryFilter = useLabelFilter('category', category, setCategory);

  const offered = useMemo(() => {
    const owned = entries.filter(({ id, status }) => status === 'owned' && !hiddenIds?.has(id));
    return owned
      .filter(({ id }) => firstIds.has(id))
      .concat(owned.filter(({ id }) => !firstIds.has(id)));
  }, [entries, firstIds, hiddenIds]);
  const rows = useMemo(
    () => findEntries(offered, { query, filters: { category }, labels }),
    [offered, query, category, labels]
  );

  const onClear = () => {
    setQuery('');
    setCategory(undefined);
  };

  return (
    <RowList
      pinned={<SearchField placeholder={t('searchHint')} value={query} onChange={setQuery} />}
      controls={
        <ChipRow>
          <FilterChip filter={categoryFilter} />
        </ChipRow>
      }
      rows={rows}
      resetKey={`${category} ${query}`}
      renderRow={({ item, index }) => (
        <PieceRow
          piece={item.piece}
          index={index}
          isChecked={selected.has(item.id)}
          onPress={onToggle}
        />
      )}
      empty={
        offered.length > 0 ? (
          <NoMatches onClear={onClear} />
        ) : (
          <EmptyState
            icon="diamond-stone"
            title={t('picker.empty')}
            message={t('picker.emptyHint')}
          />
        )
      }
    />
  );
};

PiecePicker.propTypes = {
  selected: PropTypes.instanceOf(Set).isRequired,
  hiddenIds: PropTypes.instanceOf(Set),
  onToggle: PropTypes.func.isRequired,
};

import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findLooks, selectLooks, selectPlans, selectTable } from '../../../selectors';
import { EmptyState, SearchField } from '../../../widgets';
import { NoMatches } from '../../shared';
import { LookList, useLookRows } from './LookList';
import { useSavedLook } from './useSavedLook';

export const LookLog = () => {
  const { t } = useTranslation('looks');
  const list = useRef();
  const [query, setQuery] = useState('');
  const allPlans = useSelector(selectPlans);
  const allLooks = useSelector(selectLooks);
  const pieceTable = useSelector(selectTable('jewelry'));
  const [plans, looks] = useMemo(
    () => [allPlans, allLooks].map(all => findLooks(all, pieceTable, query)),
    [allPlans, allLooks, pieceTable, query]
  );
  const rows = useLookRows(plans, looks);
  const hasLooks = allPlans.length + allLooks.length > 0;
  const clearSearch = () => setQuery('');
  useScrollToTop(list);

  // What she saves must be in sight, so a search that would hide it is cleared.
  const saved = useSavedLook();
  const [handled, setHandled] = useState(saved);
  if (saved !== handled) {
    setHandled(saved);
    if (!rows.some(row => row.id === saved.id)) clearSearch();
  }

  return (
    <LookList
      ref={list}
      rows={rows}
      resetKey={query}
      revealId={saved?.id}
      pinned={
        hasLooks && <SearchField placeholder={t('searchHint')} value={query} onChange={setQuery} />
      }
      empty={
        hasLooks ? (
          <NoMatches onClear={clearSearch} />
        ) : (
          <EmptyState icon="hanger" title={t('empty')} message={t('emptyHint')} />
        )
      }
    />
  );
};

import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOnSaved } from '../../../hooks';
import { findLooks, selectLooks, selectPlans, selectTable } from '../../../selectors';
import { EmptyState, SearchField } from '../../../widgets';
import { NoMatches } from '../../shared';
import { LookList, useLookRows } from './LookList';

export const LookLog = () => {
  const { t } = useTranslation('looks');
  const list = useRef();
  const [query, setQuery] = useState('');
  const [savedId, setSavedId] = useState();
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

  // A look that the user saves must be visible, so a search that would hide it is cleared.
  useOnSaved('look', ({ savedIds }, state) => {
    const saved = selectTable('look')(state).rows.find(
      look => savedIds.has(look.id) && !look.deleted
    );
    if (!saved) return;
    setSavedId(saved.id);
    if (findLooks([saved], selectTable('jewelry')(state), query).length === 0) clearSearch();
  });

  return (
    <LookList
      ref={list}
      rows={rows}
      resetKey={query}
      revealId={savedId}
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

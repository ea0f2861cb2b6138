import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOnSaved, useWarmUp } from '../../../hooks';
import {
  correctedLookQueryOf,
  findLooks,
  selectLooks,
  selectPlans,
  selectTable,
  selectToday,
  warmUpLookSearch,
} from '../../../selectors';
import { AppText, EmptyState, SearchField } from '../../../widgets';
import { NoMatches, SearchAction, ViewActions } from '../../shared';
import { LookList, useLookRows } from './LookList';

const NO_SEARCH = { query: '' };

export const LookLog = () => {
  const { t } = useTranslation('looks');
  const list = useRef();
  const [{ query, isSearching }, setSearch] = useState(NO_SEARCH);
  const today = useSelector(selectToday);
  const [savedId, setSavedId] = useState();
  const allPlans = useSelector(selectPlans);
  const allLooks = useSelector(selectLooks);
  const pieceTable = useSelector(selectTable('jewelry'));
  const { plans, looks, corrected } = useMemo(() => {
    const find = text => ({
      plans: findLooks(allPlans, pieceTable, text, today),
      looks: findLooks(allLooks, pieceTable, text, today),
    });
    const found = find(query);
    if (found.plans.length + found.looks.length > 0) return found;
    const text = correctedLookQueryOf(allPlans.concat(allLooks), pieceTable, query, today);
    return text ? { ...find(text), corrected: text } : found;
  }, [allPlans, allLooks, pieceTable, query, today]);
  const rows = useLookRows(plans, looks);
  const hasLooks = allPlans.length + allLooks.length > 0;
  const clearSearch = () => setSearch(NO_SEARCH);
  useScrollToTop(list);
  useWarmUp(warmUpLookSearch, isSearching);

  // A look that the user saves must be visible, so a search that would hide it is cleared.
  useOnSaved('look', ({ savedIds }, state) => {
    const saved = selectTable('look')(state).rows.find(
      look => savedIds.has(look.id) && !look.deleted
    );
    if (!saved) return;
    setSavedId(saved.id);
    if (findLooks([saved], selectTable('jewelry')(state), query, today).length === 0) clearSearch();
  });

  return (
    <>
      <ViewActions>
        {hasLooks && <SearchAction isSearching={isSearching} onChange={setSearch} />}
      </ViewActions>
      <LookList
        ref={list}
        rows={rows}
        resetKey={query}
        revealId={savedId}
        pinned={
          hasLooks &&
          isSearching && (
            <SearchField
              autoFocus
              placeholder={t('searchHint')}
              value={query}
              onChange={text => setSearch({ isSearching, query: text })}
            />
          )
        }
        controls={
          corrected && (
            <AppText variant="small" tone="quiet">
              {t('corrected', { words: corrected })}
            </AppText>
          )
        }
        empty={
          hasLooks ? (
            <NoMatches onClear={clearSearch} />
          ) : (
            <EmptyState icon="hanger" title={t('empty')} message={t('emptyHint')} />
          )
        }
      />
    </>
  );
};

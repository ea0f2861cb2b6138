import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findLooks, selectLooks, selectTable } from '../../selectors';
import { EmptyState, SearchField } from '../../widgets';
import { NoMatches } from '../shared';
import { LookList } from './LookList';

export const LookLog = () => {
  const { t } = useTranslation('looks');
  const [query, setQuery] = useState('');
  const all = useSelector(selectLooks);
  const pieceTable = useSelector(selectTable('jewelry'));
  const looks = useMemo(() => findLooks(all, pieceTable, query), [all, pieceTable, query]);
  const hasLooks = all.length > 0;

  return (
    <LookList
      looks={looks}
      resetKey={query}
      pinned={
        hasLooks && <SearchField placeholder={t('searchHint')} value={query} onChange={setQuery} />
      }
      empty={
        hasLooks ? (
          <NoMatches onClear={() => setQuery('')} />
        ) : (
          <EmptyState icon="hanger" title={t('empty')} message={t('emptyHint')} />
        )
      }
    />
  );
};

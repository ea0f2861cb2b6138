import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LocationCheckActions } from '../../actions';
import { useEditGuard, useGridColumns, useTask } from '../../hooks';
import { formatDate } from '../../localization';
import { findEntries, selectLabels, selectLastChecked } from '../../selectors';
import {
  ActionButton,
  AppText,
  EmptyState,
  IconAction,
  Progress,
  RowList,
  SearchField,
  useDialogs,
} from '../../widgets';
import { ROUTES } from '../routes';
import { NoMatches, Page, PieceTile } from '../shared';

const FEW_PIECES = 12;
const NO_TICKS = {};

export const TickOffPage = ({ locationId, name, expected, outCount, ticks = NO_TICKS }) => {
  const { t } = useTranslation('locationCheck');
  const navigation = useNavigation();
  const { run } = useTask();
  const { confirm } = useDialogs();
  const guard = useEditGuard();
  const columns = useGridColumns();
  const labels = useSelector(selectLabels);
  const lastChecked = useSelector(state => selectLastChecked(state, locationId));
  const [query, setQuery] = useState('');
  const rows = useMemo(() => findEntries(expected, { query, labels }), [expected, query, labels]);
  const seenCount = expected.filter(({ id }) => ticks[id]).length;

  const toggle = useCallback(
    id => run(LocationCheckActions.toggle(locationId, id), { mayOverlap: true }),
    [run, locationId]
  );
  const openPiece = useCallback(id => navigation.push(ROUTES.piece, { id }), [navigation]);
  const startAgain = async () => {
    const isSure = await confirm({ title: t('startAgainQuestion'), confirmLabel: t('startAgain') });
    if (isSure) run(LocationCheckActions.forget(locationId));
  };

  const notes = [
    expected.length > 0 && t('hint'),
    outCount > 0 && t('out', { count: outCount }),
    lastChecked && `${t('lastChecked', { date: formatDate(lastChecked) })}.`,
  ];
  return (
    <Page
      title={t('title', { name })}
      actions={
        seenCount > 0 && <IconAction icon="restart" label={t('startAgain')} onPress={startAgain} />
      }
      footer={
        expected.length > 0 && (
          <>
            <Progress
              label={t('progress', { count: seenCount, total: expected.length })}
              fraction={seenCount / expected.length}
            />
            <ActionButton
              variant="filled"
              title={t('finish')}
              onPress={guard(() => run(LocationCheckActions.finish(locationId)))}
            />
          </>
        )
      }
    >
      <RowList
        pinned={
          (expected.length > FEW_PIECES || !!query) && (
            <SearchField placeholder={t('jewelry:searchHint')} value={query} onChange={setQuery} />
          )
        }
        controls={
          <AppText variant="small" tone="quiet">
            {notes.filter(Boolean).join(' ')}
          </AppText>
        }
        rows={rows}
        columns={columns}
        resetKey={query}
        renderRow={({ item }) => (
          <PieceTile
            piece={item.piece}
            isChecked={!!ticks[item.id]}
            onPress={toggle}
            onLongPress={openPiece}
          />
        )}
        empty={
          expected.length > 0 ? (
            <NoMatches onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="clipboard-check-outline"
              title={t('empty')}
              message={t('emptyHint')}
            />
          )
        }
      />
    </Page>
  );
};

TickOffPage.propTypes = {
  locationId: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  expected: PropTypes.array.isRequired,
  outCount: PropTypes.number.isRequired,
  ticks: PropTypes.object,
};

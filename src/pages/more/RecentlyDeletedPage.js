import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../actions';
import { useEditGuard, useFeedback } from '../../hooks';
import { formatDate } from '../../localization';
import { TOMBSTONE_DAYS } from '../../records';
import { selectDeletedPieces } from '../../selectors';
import { localDayOf } from '../../utilities';
import { ActionButton, AppText, EmptyState, RowList } from '../../widgets';
import { Page, PieceRow } from '../shared';

export const RecentlyDeletedPage = () => {
  const { t } = useTranslation('more');
  const { attempt } = useFeedback();
  const guard = useEditGuard();
  const pieces = useSelector(selectDeletedPieces);
  const hint = t('deleted.hint', { count: TOMBSTONE_DAYS });

  const restore = guard(({ id, name }) =>
    attempt(JewelryActions.restore([id]), t('deleted.restored', { name }))
  );
  const restoreAll = guard(() =>
    attempt(
      JewelryActions.restore(pieces.map(({ id }) => id)),
      t('deleted.restoredAll', { count: pieces.length })
    )
  );

  return (
    <Page
      title={t('deleted.title')}
      footer={
        pieces.length > 1 && (
          <ActionButton
            title={t('deleted.restoreAll', { count: pieces.length })}
            onPress={restoreAll}
          />
        )
      }
    >
      <RowList
        controls={pieces.length > 0 && <AppText tone="quiet">{hint}</AppText>}
        rows={pieces}
        renderRow={({ item, index }) => (
          <PieceRow
            piece={item}
            index={index}
            tag={undefined}
            subtitle={t('deleted.on', { date: formatDate(localDayOf(item.updatedAt)) })}
            accessory={
              <ActionButton
                variant="plain"
                title={t('deleted.restore')}
                accessibilityHint={item.name}
                onPress={() => restore(item)}
              />
            }
          />
        )}
        empty={<EmptyState icon="delete-empty-outline" title={t('deleted.empty')} message={hint} />}
      />
    </Page>
  );
};

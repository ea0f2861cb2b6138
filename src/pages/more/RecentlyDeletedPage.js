import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { DeletedActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useEditGuard, useTask } from '../../hooks';
import { formatDate } from '../../localization';
import { deletedAtOf, recordKeyOf, TOMBSTONE_DAYS } from '../../records';
import { selectKeysAwaitingAnswer, selectRecentlyDeleted } from '../../selectors';
import { joinParts, localDayOf } from '../../utilities';
import {
  ActionButton,
  AppText,
  EmptyState,
  IconAction,
  ItemRow,
  RowList,
  useDialogs,
} from '../../widgets';
import { Page, pictureOf } from '../shared';

export const RecentlyDeletedPage = () => {
  const { t } = useTranslation('deleted');
  const { run } = useTask();
  const { confirm } = useDialogs();
  const guard = useEditGuard();
  const deleted = useSelector(selectRecentlyDeleted);
  const contested = useSelector(selectKeysAwaitingAnswer);
  const hint = t('hint', { count: TOMBSTONE_DAYS });

  const bringBack = guard((records, notice) => run(DeletedActions.bringBack(records), { notice }));
  const erase = guard(async (records, title) => {
    const question = { title, message: t('eraseWarning'), confirmLabel: t('eraseNow') };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    await run(DeletedActions.eraseNow(records), {
      notice: t('erased', { count: records.length, name: records[0].name }),
    });
  });

  const renderRow = ({ item, index }) => (
    <ItemRow
      index={index}
      picture={pictureOf(item)}
      title={item.name}
      subtitle={joinParts(
        t(`on.${item.type}`, { date: formatDate(localDayOf(deletedAtOf(item))) }),
        contested.has(recordKeyOf(item)) && t('changedElsewhere')
      )}
      accessory={
        <>
          <ActionButton
            variant="plain"
            title={t('restore')}
            accessibilityHint={item.name}
            onPress={() => bringBack([item], t('restored', { name: item.name }))}
          />
          <IconAction
            icon="delete-forever-outline"
            tone="quiet"
            label={t('eraseNamed', { name: item.name })}
            onPress={() => erase([item], t('eraseQuestion', { name: item.name }))}
          />
        </>
      }
    />
  );

  const count = deleted.length;
  const footer = count > 0 && (
    <>
      {count > 1 && (
        <ActionButton
          title={t('restoreAll', { count })}
          onPress={() => bringBack(deleted, t('restoredAll', { count }))}
        />
      )}
      <ActionButton
        variant="plain"
        title={t(count > 1 ? 'eraseAll' : 'eraseNow')}
        onPress={() =>
          erase(
            deleted,
            t(count > 1 ? 'eraseAllQuestion' : 'eraseQuestion', { count, name: deleted[0].name })
          )
        }
      />
    </>
  );

  return (
    <Page title={t('title')} footer={footer}>
      <RowList
        controls={
          count > 0 && (
            <AppText variant="small" tone="quiet" style={styles.hint}>
              {hint}
            </AppText>
          )
        }
        rows={deleted}
        renderRow={renderRow}
        empty={<EmptyState icon="delete-empty-outline" title={t('empty')} message={hint} />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ hint: { marginVertical: SPACE.small } });

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DamageActions } from '../../actions';
import { useTask } from '../../hooks';
import { formatInstant, formatNumber } from '../../localization';
import { selectDamage, selectPieces } from '../../selectors';
import {
  ActionButton,
  EmptyState,
  FactRow,
  MenuRow,
  ScrollBody,
  SectionCard,
  useDialogs,
} from '../../widgets';
import { Page } from '../shared';
import { useBackupChooser } from './useBackupChooser';

const MOST_NAMED = 20;

const situationOf = ({ isEmptied, lost, mended }) => {
  if (isEmptied) return 'emptied';
  if (lost === null || Object.keys(lost ?? {}).length > 0) return 'partlyLost';
  return mended.length > 0 ? 'mended' : 'rebuilt';
};

/** Says what was lost to damage, offers a restore, and lets the user erase the damaged copy. */
export const DamagePage = () => {
  const { t } = useTranslation('problems');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dialogs = useDialogs();
  const task = useTask();
  const chooseBackup = useBackupChooser();
  // Read once, so that the page does not change as it slides away after erasing.
  const [damage] = useState(useSelector(selectDamage));
  const pieceCount = useSelector(selectPieces).length;
  const [kept, setKept] = useState({});

  useFocusEffect(
    useCallback(() => {
      dispatch(DamageActions.markSeen()).catch(() => {});
      dispatch(DamageActions.findKept()).then(setKept, () => {});
    }, [dispatch])
  );

  const erase = async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('damage.eraseQuestion'),
      message: t('damage.eraseWarning'),
      confirmLabel: t('damage.eraseConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isDone } = await task.run(DamageActions.eraseKept(), { notice: t('damage.erased') });
    if (isDone) navigation.goBack();
  };
  const saveFile = () =>
    task.run(DamageActions.saveFile(), { notice: isSaved => isSaved && t('common:saved') });

  const situation = situationOf(damage);
  return (
    <Page
      title={t('damage.pageTitle')}
      footer={
        <>
          <ActionButton variant="filled" title={t('backup:restoreBackup')} onPress={chooseBackup} />
          <ActionButton variant="plain" title={t('damage.continue')} onPress={navigation.goBack} />
        </>
      }
    >
      <ScrollBody>
        <EmptyState
          icon="database-alert-outline"
          title={t(`damage.${situation}.title`)}
          message={t(`damage.${situation}.message`)}
        />
        <SectionCard title={t('damage.found', { when: formatInstant(damage.foundAt) })}>
          <FactRow label={t('damage.piecesNow')} value={formatNumber(pieceCount)} />
          {damage.lost === null && (
            <FactRow label={t('damage.lost.any')} value={t('damage.uncounted')} />
          )}
          {Object.entries(damage.lost ?? {}).map(([type, count]) => (
            <FactRow key={type} label={t(`damage.lost.${type}`)} value={formatNumber(count)} />
          ))}
          {damage.mended.slice(0, MOST_NAMED).map(({ key, title, fields }) => (
            <FactRow key={key} label={title} value={t('damage.lostFields', { fields })} />
          ))}
          {damage.mended.length > MOST_NAMED && (
            <FactRow label={t('damage.mendedInAll')} value={formatNumber(damage.mended.length)} />
          )}
        </SectionCard>
        <SectionCard title={t('damage.kept')}>
          {kept.photoCount > 0 && (
            <FactRow label={t('damage.keptPhotos')} value={formatNumber(kept.photoCount)} />
          )}
          {kept.hasFile && (
            <MenuRow
              icon="content-save-outline"
              title={t('damage.saveFile')}
              detail={t('damage.saveFileHint')}
              onPress={saveFile}
            />
          )}
          <MenuRow icon="delete-outline" tone="bad" title={t('damage.erase')} onPress={erase} />
        </SectionCard>
      </ScrollBody>
    </Page>
  );
};

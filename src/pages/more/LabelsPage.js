import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate } from '../../localization';
import { selectLabelCounts, selectLabels, selectNotSeenCounts } from '../../selectors';
import { joinParts } from '../../utilities';
import { AddButton, EmptyState, ItemRow, RowList } from '../../widgets';
import { Page } from '../shared';
import { useLabelEditing } from './useLabelEditing';

/** The editor for one `type` of label. */
export const LabelsPage = () => {
  const { t } = useTranslation();
  const { type } = useRoute().params;
  const { list } = useSelector(selectLabels)[type];
  const counts = useSelector(selectLabelCounts);
  const notSeenCounts = useSelector(selectNotSeenCounts);
  const { add, openMenu } = useLabelEditing(type);

  const renderRow = ({ item, index }) => {
    const count = counts.get(item.id) ?? 0;
    const notSeen = notSeenCounts.get(item.id);
    const checked =
      item.lastCheckedDate &&
      t('more:labels.lastChecked', { date: formatDate(item.lastCheckedDate) });
    return (
      <ItemRow
        index={index}
        title={item.name}
        subtitle={joinParts(checked, notSeen && t('locationCheck:notSeen', { count: notSeen }))}
        caption={t('pieces', { count })}
        onPress={() => openMenu(item, count)}
      />
    );
  };

  return (
    <Page title={t(`labels.${type}.many`)} hasAddButton>
      <RowList
        rows={list}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="tag-outline"
            title={t('more:labels.empty')}
            message={t(`labels.${type}.hint`)}
          />
        }
      />
      <AddButton label={t(`labels.${type}.add`)} onPress={add} />
    </Page>
  );
};

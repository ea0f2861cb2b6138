import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEditGuard } from '../../hooks';
import { ActionButton, AddButton, EmptyState, IconAction, RowList } from '../../widgets';
import { useCsvImport } from '../csv';
import { useAddFromPhotos, WaitingPhotosLine } from '../photoQueue';
import { ROUTES } from '../routes';
import { Page, useIdSelection } from '../shared';
import { JewelryHeaderActions } from './JewelryHeaderActions';
import { JewelryList } from './JewelryList';
import { useJewelryList } from './useJewelryList';
import { useSelectionHeader } from './useSelectionHeader';

const PHOTOS_ICON = 'image-multiple-outline';

const noRow = () => null;

/** The first tab, and also the stacked page of the pieces that pass the route's `filters`. */
export const JewelryPage = () => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const guard = useEditGuard();
  const importCsv = useCsvImport();
  const addFromPhotos = useAddFromPhotos().start;
  const list = useJewelryList(params?.filters);
  const selection = useIdSelection();
  const selectionHeader = useSelectionHeader(selection, list);

  const { selected, setSelected, toggle } = selection;
  const addPiece = guard(() =>
    navigation.navigate(ROUTES.pieceForm, { prefill: list.filteredLabels })
  );

  if (list.all.length === 0) {
    return (
      <Page title={t('title')} hasAddButton>
        <RowList
          controls={<WaitingPhotosLine />}
          rows={list.entries}
          renderRow={noRow}
          empty={
            <EmptyState icon="diamond-stone" title={t('empty')} message={t('emptyHint')}>
              <ActionButton
                title={t('photoQueue:title')}
                icon={PHOTOS_ICON}
                onPress={addFromPhotos}
              />
              <ActionButton
                title={t('csv:importFile')}
                icon="table-arrow-down"
                onPress={importCsv}
              />
            </EmptyState>
          }
        />
        <AddButton label={t('add')} onPress={addPiece} />
      </Page>
    );
  }

  const canAdd = name === ROUTES.jewelry && !selected;
  return (
    <Page
      title={t('title')}
      actions={
        <>
          {canAdd && (
            <IconAction icon={PHOTOS_ICON} label={t('photoQueue:title')} onPress={addFromPhotos} />
          )}
          <JewelryHeaderActions list={list} onSelect={() => setSelected(new Set())} />
        </>
      }
      hasAddButton={canAdd}
      {...selectionHeader}
    >
      <JewelryList list={list} selected={selected} onToggle={toggle} />
      {canAdd && <AddButton label={t('add')} onPress={addPiece} />}
    </Page>
  );
};

import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, IconAction } from '../../widgets';
import { SelectionActions } from './SelectionActions';

/**
 * The page's header and footer while pieces are being selected, or null. A search keeps the ticks.
 */
export const useSelectionHeader = ({ selected, setSelected }, { all, entries }) => {
  const { t } = useTranslation('jewelry');
  const stop = () => setSelected(null);
  if (!selected) return null;

  const isTicked = ({ id }) => selected.has(id);
  const pieces = all.filter(isTicked).map(({ piece }) => piece);
  const shownCount = entries === all ? pieces.length : entries.filter(isTicked).length;
  const isAll = shownCount === entries.length;
  const tickShown = () => setSelected(new Set([...selected, ...entries.map(({ id }) => id)]));
  return {
    title: t('selection.count', { count: pieces.length }),
    leading: <IconAction icon="close" label={t('selection.stop')} onPress={stop} />,
    actions: (
      <ActionButton
        isInHeader
        variant="plain"
        title={t(isAll ? 'selection.none' : 'selection.all')}
        onPress={isAll ? () => setSelected(new Set()) : tickShown}
      />
    ),
    footer: (
      <>
        {shownCount < pieces.length && (
          <AppText variant="small" tone="quiet">
            {t('selection.notShown', { count: pieces.length - shownCount })}
          </AppText>
        )}
        <SelectionActions pieces={pieces} onDone={stop} />
      </>
    ),
  };
};

import { useTranslation } from 'react-i18next';

import { ActionButton, IconAction } from '../../widgets';
import { SelectionActions } from './SelectionActions';

/**
 * The page's header and footer while pieces are being selected, or null. Only pieces that are
 * shown count as selected, so that nothing out of sight is moved or deleted.
 */
export const useSelectionHeader = ({ selected, setSelected }, entries) => {
  const { t } = useTranslation('jewelry');
  const stop = () => setSelected(null);
  if (!selected) return null;

  const ids = entries.filter(({ id }) => selected.has(id)).map(({ id }) => id);
  const isAll = ids.length === entries.length;
  return {
    title: t('selection.count', { count: ids.length }),
    leading: <IconAction icon="close" label={t('selection.stop')} onPress={stop} />,
    actions: (
      <ActionButton
        variant="plain"
        title={t(isAll ? 'selection.none' : 'selection.all')}
        onPress={() => setSelected(new Set(isAll ? [] : entries.map(({ id }) => id)))}
      />
    ),
    footer: <SelectionActions ids={ids} onDone={stop} />,
  };
};

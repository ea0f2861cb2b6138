import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { isOwned } from '../../../records';
import { selectLabels } from '../../../selectors';
import { useLabelChooser } from '../useLabelChooser';

/**
 * `setLabel(pieces, type)` asks for a label and gives it to them all, with one Undo. Only owned
 * pieces take a location. Resolves to true once that is stored.
 */
export const useSetLabel = () => {
  const { t } = useTranslation('jewelry');
  const store = useStore();
  const { run } = useTask();
  const chooseLabel = useLabelChooser();
  return useEditGuard()(async (pieces, type) => {
    const label = await chooseLabel(type);
    if (!label) return false;
    const changed = type === 'location' ? pieces.filter(isOwned) : pieces;
    const ids = changed.map(({ id }) => id);
    const name = selectLabels(store.getState())[type].byId.get(label.id)?.name;
    const done = t(`setLabel.${type}.${name ? 'set' : 'cleared'}`, {
      count: ids.length,
      name,
      piece: changed[0]?.name,
    });
    const leftOut = pieces.length - ids.length;
    const notice = leftOut > 0 ? t('setLabel.leftOut', { done, count: leftOut }) : done;
    return (await run(JewelryActions.setLabel(ids, type, label.id), { notice })).isDone;
  });
};

import { useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useTask } from '../../../hooks';
import { setOf } from '../../../records';
import { selectTable } from '../../../selectors';
import { ActionButton } from '../../../widgets';
import { GonePage, PiecePicker, usePickedIds } from '../../shared';
import { usePieces } from './usePieces';

const SetPicker = ({ piece }) => {
  const { t } = useTranslation('piece');
  const { run } = useTask();
  const table = useSelector(selectTable('jewelry'));
  const [openedIds] = useState(() => setOf(piece, table).map(other => other.id));
  const { selected, toggle, leave } = usePickedIds(openedIds);
  const hiddenIds = useMemo(() => new Set([piece.id]), [piece.id]);

  const save = async () => {
    const change = {
      addedIds: [...selected].filter(id => !openedIds.includes(id)),
      removedIds: openedIds.filter(id => !selected.has(id)),
    };
    const { isDone } = await run(JewelryActions.editSet(piece.id, change), {
      notice: changes => changes.length > 0 && t('set.saved'),
    });
    if (isDone) leave();
  };

  return (
    <PiecePicker
      title={t('set.pickerTitle', { name: piece.name })}
      footer={<ActionButton variant="filled" title={t('common:save')} onPress={save} />}
      selected={selected}
      hiddenIds={hiddenIds}
      onToggle={toggle}
    />
  );
};

SetPicker.propTypes = { piece: PropTypes.object.isRequired };

/** Chooses the pieces that go with the piece `id`. */
export const SetPickerPage = () => {
  const { t } = useTranslation('piece');
  const [piece] = usePieces([useRoute().params.id]);
  return piece ? <SetPicker piece={piece} /> : <GonePage title={t('unknownPiece')} />;
};

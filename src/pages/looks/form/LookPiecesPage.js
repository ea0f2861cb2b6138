import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LookActions } from '../../../actions';
import { useTask } from '../../../hooks';
import { pieceIdsOf } from '../../../records';
import { usePickedIds } from '../../shared';
import { withLook } from '../withLook';
import { LookPicker } from './LookPicker';

/** Picks the pieces of a stored look, without its form. Done saves them. */
const StoredLookPicker = ({ look }) => {
  const { t } = useTranslation();
  const { run } = useTask();
  const [openedIds] = useState(pieceIdsOf(look));
  const { selected, toggle, isDirty, leave } = usePickedIds(openedIds);

  const onDone = async () => {
    const change = LookActions.addAndRemovePieces(look.id, {
      added: [...selected].filter(id => !openedIds.includes(id)),
      removed: openedIds.filter(id => !selected.has(id)),
    });
    if (!isDirty || (await run(change, { notice: t('saved') })).isDone) leave();
  };

  return <LookPicker look={look} selected={selected} onToggle={toggle} onDone={onDone} />;
};

StoredLookPicker.propTypes = { look: PropTypes.object.isRequired };

export const LookPiecesPage = withLook(StoredLookPicker);

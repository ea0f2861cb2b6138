import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LookActions } from '../../../actions';
import { pieceIdsOf } from '../../../records';
import { usePickedIds } from '../../shared';
import { useLookTask } from '../wear/useLookTask';
import { withLook } from '../withLook';
import { LookPicker } from './LookPicker';

/** Picks the pieces of a stored look, without its form. Done saves them. */
const StoredLookPicker = ({ look }) => {
  const { t } = useTranslation('looks');
  const runAsking = useLookTask();
  const [openedIds] = useState(pieceIdsOf(look));
  const { selected, toggle, isDirty, leave } = usePickedIds(openedIds);

  const onDone = async () => {
    const change = {
      added: [...selected].filter(id => !openedIds.includes(id)),
      removed: openedIds.filter(id => !selected.has(id)),
    };
    const actionFor = ask => LookActions.addAndRemovePieces(look.id, change, ask);
    const noticeOf = stored => stored.length > 0 && t('saved', { name: look.name });
    if (!isDirty || (await runAsking(actionFor, noticeOf))) leave();
  };

  return <LookPicker look={look} selected={selected} onToggle={toggle} onDone={onDone} />;
};

StoredLookPicker.propTypes = { look: PropTypes.object.isRequired };

export const LookPiecesPage = withLook(StoredLookPicker);

import PropTypes from 'prop-types';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { historyOf, undatedLatestOf } from '../../../records';
import { ActionButton, MenuRow, SectionCard, TimelineRow, useDialogs } from '../../../widgets';
import { EVENT_ICONS } from './eventIcons';
import { useEventOpener } from './useEventOpener';
import { useEventWords } from './useEventWords';

/** What happened to the piece, oldest first, and the way to add to that. */
export const PieceHistory = ({ piece, remake, actions }) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();
  const wordsOf = useEventWords(piece, remake);
  const openerOf = useEventOpener(piece, remake, actions);
  const events = historyOf(piece);
  if (piece.deleted && events.length === 0) return null;
  const undated = !piece.deleted && undatedLatestOf(piece);

  const openAddMenu = () =>
    menu(t('history.add'), [
      { label: t('stay.sendOut'), icon: EVENT_ICONS.lent, onPress: actions.editStay },
      { label: t('appraisal.name'), icon: EVENT_ICONS.appraised, onPress: actions.editAppraisal },
      { label: t('datedNote'), icon: EVENT_ICONS.note, onPress: actions.editNote },
      { label: t('papers.attach'), icon: 'paperclip', onPress: actions.attachPaper },
    ]);

  return (
    <SectionCard
      title={t('history.title')}
      action={
        !piece.deleted && (
          <ActionButton
            variant="plain"
            icon="plus"
            title={t('add')}
            label={t('history.add')}
            onPress={openAddMenu}
          />
        )
      }
    >
      {events.map(event => {
        const words = wordsOf(event);
        return (
          <Fragment key={event.id}>
            <TimelineRow
              icon={EVENT_ICONS[event.kind]}
              {...words}
              onPress={openerOf(event, words.title)}
            />
            {event.source === undated && (
              <MenuRow
                icon="calendar-edit"
                tone="accent"
                title={t('appraisal.addDate')}
                detail={t('appraisal.addDateHint')}
                onPress={() => actions.editAppraisal({ appraisal: undated })}
              />
            )}
          </Fragment>
        );
      })}
    </SectionCard>
  );
};

PieceHistory.propTypes = {
  piece: PropTypes.object.isRequired,
  remake: PropTypes.object.isRequired,
  actions: PropTypes.object.isRequired,
};

import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoQueueActions } from '../../actions';
import { useRecord, useTask } from '../../hooks';
import { ActionButton, AppText, ItemRow, RowList } from '../../widgets';
import { TaskProgress } from '../shared';
import { QueueFrame } from './QueueFrame';

const keyOf = (photo, match) => `${match.pieceId}/${photo.id}`;

const MatchRow = ({ photo, match, ...props }) => {
  const { t } = useTranslation('photoQueue');
  const piece = useRecord('jewelry', match.pieceId);
  return (
    <ItemRow
      picture={{ name: photo.isReady ? photo.fileName : undefined, icon: 'timer-sand' }}
      title={piece?.name ?? ''}
      subtitle={[
        photo.originalName,
        match.isDoubtful
          ? t('matches.doubtful')
          : piece?.photos?.length > 0 && t('matches.hasPhoto'),
      ]}
      {...props}
    />
  );
};

MatchRow.propTypes = { photo: PropTypes.object.isRequired, match: PropTypes.object.isRequired };

/** The photos whose file names match a piece, to be confirmed together. A doubtful match starts unticked. */
export const MatchesStep = ({ photos, otherCount }) => {
  const { t } = useTranslation('photoQueue');
  const task = useTask();
  const [toggled, setToggled] = useState(new Set());
  const isTicked = (photo, match) => match.isDoubtful === toggled.has(keyOf(photo, match));
  const rows = photos.flatMap(photo =>
    photo.matches.map(match => ({ id: keyOf(photo, match), photo, match }))
  );
  const count = photos.filter(photo => photo.matches.some(match => isTicked(photo, match))).length;

  const toggle = key =>
    setToggled(current => {
      const next = new Set(current);
      if (!next.delete(key)) next.add(key);
      return next;
    });
  const onConfirm = () =>
    task.runWithProgress(options => PhotoQueueActions.confirmMatches(isTicked, options));

  return (
    <QueueFrame
      title={t('matches.title', { count: photos.length })}
      footer={
        task.isBusy ? (
          <TaskProgress label={t('matches.storing')} task={task} />
        ) : (
          <ActionButton
            variant="filled"
            title={t('matches.confirm', { count })}
            onPress={onConfirm}
          />
        )
      }
    >
      <RowList
        controls={
          <AppText tone="quiet">
            {t('matches.hint')} {otherCount > 0 && t('matches.others', { count: otherCount })}
          </AppText>
        }
        rows={rows}
        renderRow={({ item, index }) => (
          <MatchRow
            photo={item.photo}
            match={item.match}
            index={index}
            isChecked={isTicked(item.photo, item.match)}
            isDisabled={task.isBusy}
            onPress={() => toggle(item.id)}
          />
        )}
      />
    </QueueFrame>
  );
};

MatchesStep.propTypes = {
  photos: PropTypes.array.isRequired,
  otherCount: PropTypes.number.isRequired,
};

import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoQueueActions } from '../../actions';
import { useRecord, useTask } from '../../hooks';
import { ActionButton, AppText, ItemRow, RowList } from '../../widgets';
import { TaskProgress } from '../shared';
import { QueueFrame } from './QueueFrame';

const MatchRow = ({ photo, ...props }) => {
  const { t } = useTranslation('photoQueue');
  const piece = useRecord('jewelry', photo.matchId);
  return (
    <ItemRow
      picture={{ name: photo.isReady ? photo.fileName : undefined, icon: 'timer-sand' }}
      title={piece?.name ?? ''}
      subtitle={[photo.originalName, piece?.photos?.length > 0 && t('matches.hasPhoto')]}
      {...props}
    />
  );
};

MatchRow.propTypes = { photo: PropTypes.object.isRequired };

/** The photos whose file names match a piece, to be confirmed together. */
export const MatchesStep = ({ matches, otherCount }) => {
  const { t } = useTranslation('photoQueue');
  const task = useTask();
  const [refused, setRefused] = useState(new Set());
  const count = matches.filter(photo => !refused.has(photo.fileName)).length;

  const toggle = fileName =>
    setRefused(current => {
      const next = new Set(current);
      if (!next.delete(fileName)) next.add(fileName);
      return next;
    });
  const onConfirm = () =>
    task.runWithProgress(options => PhotoQueueActions.confirmMatches(refused, options));

  return (
    <QueueFrame
      title={t('matches.title', { count: matches.length })}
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
        rows={matches.map(photo => ({ id: photo.fileName, photo }))}
        renderRow={({ item, index }) => (
          <MatchRow
            photo={item.photo}
            index={index}
            isChecked={!refused.has(item.id)}
            isDisabled={task.isBusy}
            onPress={() => toggle(item.id)}
          />
        )}
      />
    </QueueFrame>
  );
};

MatchesStep.propTypes = {
  matches: PropTypes.array.isRequired,
  otherCount: PropTypes.number.isRequired,
};

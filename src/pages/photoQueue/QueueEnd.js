import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { PhotoQueueActions } from '../../actions';
import { useTask } from '../../hooks';
import { isWaitingPhoto } from '../../records';
import { ActionButton, EmptyState, ScrollBody } from '../../widgets';
import { QueueFrame } from './QueueFrame';
import { QueueStrip } from './QueueStrip';

/** The summary that is shown when no photo is left to name. */
export const QueueEnd = ({ queue: { photos }, onChoose, onAddMore }) => {
  const { t } = useTranslation('photoQueue');
  const navigation = useNavigation();
  const { run } = useTask();
  const added = photos.filter(photo => photo.pieceId).length;
  const newPieces = photos.filter(photo => photo.isNewPiece).length;
  const left = photos.filter(isWaitingPhoto).length;

  const facts = [
    newPieces > 0 && t('end.newPieces', { count: newPieces }),
    left > 0 && t('end.left', { count: left }),
    added + left === 0 && t('end.nothingHint'),
  ];
  const titleWithNoneAdded = t(left > 0 ? 'end.leftOnly' : 'end.nothing');

  return (
    <QueueFrame
      footer={
        <ActionButton variant="filled" title={t('common:done')} onPress={navigation.goBack} />
      }
    >
      <ScrollBody>
        <EmptyState
          icon={added > 0 ? 'check' : 'image-multiple-outline'}
          title={added > 0 ? t('end.added', { count: added }) : titleWithNoneAdded}
          message={facts.filter(Boolean).join(' ')}
        >
          {left > 0 && (
            <ActionButton
              title={t('end.goThrough')}
              onPress={() => run(PhotoQueueActions.clear())}
            />
          )}
          <ActionButton title={t('addMore')} onPress={onAddMore} />
        </EmptyState>
        <QueueStrip photos={photos} index={photos.length} onChoose={onChoose} />
      </ScrollBody>
    </QueueFrame>
  );
};

QueueEnd.propTypes = {
  queue: PropTypes.object.isRequired,
  onChoose: PropTypes.func.isRequired,
  onAddMore: PropTypes.func.isRequired,
};

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { useKeepOpenAfterUnlock } from '../../hooks';
import { isWaitingPhoto } from '../../records';
import { selectCurrentPhoto, selectIsSavingPhotos, selectShownPhotoQueue } from '../../selectors';
import { ActionButton, EmptyState, Progress, ScrollBody } from '../../widgets';
import { MatchesStep } from './MatchesStep';
import { NamingStep } from './NamingStep';
import { QueueEnd } from './QueueEnd';
import { QueueFrame } from './QueueFrame';
import { useQueueIntake } from './useQueueIntake';

/** Turns photos into pieces: first those whose file names match a piece, then one at a time. */
export const PhotoQueuePage = () => {
  const { t } = useTranslation('photoQueue');
  const dispatch = useDispatch();
  const queue = useSelector(selectShownPhotoQueue);
  const photo = useSelector(selectCurrentPhoto);
  // The summary waits for the last writes, as one that fails brings its photo back.
  const isFinishing = useSelector(
    state => !selectCurrentPhoto(state) && selectIsSavingPhotos(state)
  );
  const intake = useQueueIntake();
  const isFocused = useIsFocused();
  useKeepOpenAfterUnlock();

  const waiting = queue.photos.filter(isWaitingPhoto);
  const matched = waiting.filter(one => one.matches?.length > 0);

  const isAtEnd = !photo && !isFinishing && isFocused;
  const onEnd = useEffectEvent(intake.takeNext);
  useEffect(() => {
    if (isAtEnd) onEnd();
  }, [isAtEnd]);

  if (intake.isFetching) {
    return (
      <QueueFrame>
        <ScrollBody>
          <Progress label={t('fetching')} />
          <ActionButton title={t('common:cancel')} onPress={intake.cancel} />
        </ScrollBody>
      </QueueFrame>
    );
  }
  if (isFinishing) {
    // A spinner would take its time from the writes.
    return (
      <QueueFrame>
        <ScrollBody>
          <EmptyState icon="timer-sand" title={t('saving')} />
        </ScrollBody>
      </QueueFrame>
    );
  }
  if (matched.length > 0) {
    return <MatchesStep photos={matched} otherCount={waiting.length - matched.length} />;
  }
  const onChoose = id => dispatch(PhotoQueueActions.show(id));
  const props = { queue, onChoose, onAddMore: intake.addMore };
  return photo ? <NamingStep photo={photo} {...props} /> : <QueueEnd {...props} />;
};

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useKeepOpenAfterUnlock } from '../../hooks';
import { isWaitingPhoto } from '../../records';
import { selectPhotoQueue } from '../../selectors';
import { ActionButton, Progress, ScrollBody } from '../../widgets';
import { MatchesStep } from './MatchesStep';
import { NamingStep } from './NamingStep';
import { QueueEnd } from './QueueEnd';
import { QueueFrame } from './QueueFrame';
import { useQueueIntake } from './useQueueIntake';

/** Turns photos into pieces: first those whose file names match a piece, then one at a time. */
export const PhotoQueuePage = () => {
  const { t } = useTranslation('photoQueue');
  const queue = useSelector(selectPhotoQueue);
  const intake = useQueueIntake();
  const isFocused = useIsFocused();
  // The file name of the photo that the user tapped in the strip.
  const [chosen, setChosen] = useState(null);
  useKeepOpenAfterUnlock();

  const waiting = queue.photos.filter(isWaitingPhoto);
  const matches = waiting.filter(photo => photo.matchId);
  const photo =
    queue.photos.find(one => one.fileName === chosen) ?? waiting.find(one => !one.isSkipped);

  const isAtEnd = !photo && isFocused;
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
  if (matches.length > 0) {
    return <MatchesStep matches={matches} otherCount={waiting.length - matches.length} />;
  }
  const props = { queue, onChoose: setChosen, onAddMore: intake.addMore };
  return photo ? <NamingStep photo={photo} {...props} /> : <QueueEnd {...props} />;
};

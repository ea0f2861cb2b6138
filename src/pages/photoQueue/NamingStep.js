import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useFeedback, useTask } from '../../hooks';
import { describeError } from '../../localization';
import { isWaitingPhoto } from '../../records';
import { selectCurrentPhoto, selectLastPieceName, selectQueuedPieceName } from '../../selectors';
import { UserError } from '../../utilities';
import { ActionButton, AppText, ButtonRow } from '../../widgets';
import { ROUTES } from '../routes';
import { NameFields } from './NameFields';
import { QueueFrame } from './QueueFrame';
import { QueueMenu } from './QueueMenu';
import { QueuePhoto } from './QueuePhoto';
import { QueueStrip } from './QueueStrip';
import { useTypedNames } from './useTypedNames';

// Above an open keyboard there is room for the photo and its name, and not for the strip.
const HEIGHT_FOR_STRIP = 330;

/** One photo, to name as a new piece, add to a piece or skip. A finished one can be undone. */
export const NamingStep = ({ queue, photo, onChoose, onAddMore }) => {
  const { t } = useTranslation('photoQueue');
  const navigation = useNavigation();
  const store = useStore();
  const { run } = useTask();
  const { warn } = useFeedback();
  const nameField = useRef();
  const names = useTypedNames();
  const [refusal, setRefusal] = useState();
  const [hasRoom, setHasRoom] = useState(true);
  const hasLastPiece = useSelector(state => !!selectLastPieceName(state));
  const ownPieceName = useSelector(state => selectQueuedPieceName(state, photo.pieceId));

  const index = queue.photos.indexOf(photo);
  const isWaiting = isWaitingPhoto(photo);

  // The photo is read from the store, as a second tap can come before the first has been rendered.
  const stepWith = actionFor => async () => {
    const current = selectCurrentPhoto(store.getState());
    if (!current) return;
    const name = names.of(current);
    // Keeps the keyboard up, so that the next name needs no tap.
    nameField.current?.focus();
    const { problems, error, cause } = await run(actionFor(current.id, name), {
      mayOverlap: true,
      isQuiet: true,
    });
    if (problems) setRefusal({ photoId: current.id, name, error });
    if (!cause) return;
    const number = queue.photos.findIndex(({ id }) => id === current.id) + 1;
    warn(new UserError('photoQueue:notSaved', { number, reason: describeError(cause) }));
  };
  const onSave = stepWith(PhotoQueueActions.saveAsPiece);
  const onPickPiece = () => {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.photoQueuePicker, { photoId: photo.id });
  };

  const footer = isWaiting ? (
    <>
      <ButtonRow>
        <ActionButton
          isRepeatable
          title={t('sameAsLast')}
          isDisabled={!hasLastPiece}
          onPress={stepWith(PhotoQueueActions.addToLastPiece)}
        />
        <ActionButton title={t('existingPiece')} onPress={onPickPiece} />
      </ButtonRow>
      <ActionButton variant="filled" title={t('saveAndNext')} onPress={onSave} />
    </>
  ) : (
    <ButtonRow>
      <ActionButton
        title={t('common:undo')}
        onPress={() => run(PhotoQueueActions.takeBack(photo.id), { mayOverlap: true })}
      />
      <ActionButton
        variant="filled"
        title={t('next')}
        onPress={() => store.dispatch(PhotoQueueActions.showNext(photo.id))}
      />
    </ButtonRow>
  );

  return (
    <QueueFrame
      title={t('position', { number: index + 1, total: queue.photos.length })}
      actions={
        isWaiting && (
          <>
            <ActionButton
              isRepeatable
              isInHeader
              variant="plain"
              title={t('skip')}
              onPress={stepWith(PhotoQueueActions.skip)}
            />
            <QueueMenu onDrop={stepWith(PhotoQueueActions.drop)} onAddMore={onAddMore} />
          </>
        )
      }
      footer={footer}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={event => setHasRoom(event.nativeEvent.layout.height >= HEIGHT_FOR_STRIP)}
        contentContainerStyle={styles.page}
      >
        <QueuePhoto
          photo={photo}
          onCrop={isWaiting ? () => run(PhotoQueueActions.crop(photo.id)) : undefined}
        />
        <View style={styles.below}>
          {hasRoom && <QueueStrip photos={queue.photos} index={index} onChoose={onChoose} />}
          {isWaiting ? (
            <NameFields
              {...{ queue, photo, names, refusal }}
              inputRef={nameField}
              onSubmit={onSave}
            />
          ) : (
            <AppText variant="figure" style={styles.outcome}>
              {photo.isDropped
                ? t('dropped')
                : t('filed', { name: ownPieceName ?? t('deletedPiece') })}
            </AppText>
          )}
        </View>
      </ScrollView>
    </QueueFrame>
  );
};

NamingStep.propTypes = {
  queue: PropTypes.object.isRequired,
  photo: PropTypes.object.isRequired,
  onChoose: PropTypes.func.isRequired,
  onAddMore: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  below: { gap: SPACE.regular, paddingHorizontal: SPACE.large, paddingTop: SPACE.regular },
  outcome: { paddingVertical: SPACE.large },
});

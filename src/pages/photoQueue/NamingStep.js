import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { PhotoQueueActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useRecord, useTask } from '../../hooks';
import { labelOf } from '../../localization';
import { isWaitingPhoto, NAME_FIELD, nameFromFile } from '../../records';
import { ActionButton, AppText, ButtonRow, Chip, ChipRow, TextField } from '../../widgets';
import { ROUTES } from '../routes';
import { CarriedLabels } from './CarriedLabels';
import { QueueFrame } from './QueueFrame';
import { QueueMenu } from './QueueMenu';
import { QueuePhoto } from './QueuePhoto';
import { QueueStrip } from './QueueStrip';
import { useTypedName } from './useTypedName';

// Above an open keyboard there is room for the photo and its name, and not for the strip.
const HEIGHT_FOR_STRIP = 330;

/** One photo, to name as a new piece, add to a piece or skip. A finished one can be undone. */
export const NamingStep = ({ queue, photo, onChoose, onAddMore }) => {
  const { t } = useTranslation('photoQueue');
  const navigation = useNavigation();
  const { run } = useTask();
  const nameField = useRef();
  const [name, setName] = useTypedName(photo);
  const [refusal, setRefusal] = useState();
  const [hasRoom, setHasRoom] = useState(true);
  const lastUsed = useRecord('jewelry', queue.lastPieceId);
  const lastPiece = lastUsed?.deleted ? undefined : lastUsed;
  const ownPiece = useRecord('jewelry', photo.pieceId);

  const { fileName } = photo;
  const index = queue.photos.indexOf(photo);
  const isWaiting = isWaitingPhoto(photo);
  const suggestion = !name && nameFromFile(photo.originalName);

  const goOnAfter = async action => {
    // Keeps the keyboard up, so that the next name needs no tap.
    nameField.current?.focus();
    const { isDone, problems, error } = await run(action);
    if (problems) setRefusal({ fileName, name, error });
    if (isDone) onChoose(null);
  };
  const onSave = () => goOnAfter(PhotoQueueActions.saveAsPiece(fileName, name));
  const onCrop = async () => {
    await run(PhotoQueueActions.keepName(fileName, name));
    const { value: cropped } = await run(PhotoQueueActions.crop(fileName));
    if (cropped) onChoose(cropped);
  };
  const onPickPiece = () => {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.photoQueuePicker, { fileName });
    onChoose(null);
  };

  const footer = isWaiting ? (
    <>
      <ButtonRow>
        <ActionButton
          title={t('sameAsLast')}
          isDisabled={!lastPiece}
          onPress={() => goOnAfter(PhotoQueueActions.addToPiece(fileName, lastPiece.id))}
        />
        <ActionButton title={t('existingPiece')} onPress={onPickPiece} />
      </ButtonRow>
      <ActionButton variant="filled" title={t('saveAndNext')} onPress={onSave} />
    </>
  ) : (
    <ButtonRow>
      <ActionButton
        title={t('common:undo')}
        onPress={() => run(PhotoQueueActions.takeBack(fileName))}
      />
      <ActionButton variant="filled" title={t('next')} onPress={() => onChoose(null)} />
    </ButtonRow>
  );

  return (
    <QueueFrame
      title={t('position', { number: index + 1, total: queue.photos.length })}
      actions={
        isWaiting && (
          <>
            <ActionButton
              variant="plain"
              title={t('skip')}
              onPress={() => goOnAfter(PhotoQueueActions.skip(fileName))}
            />
            <QueueMenu
              onDrop={() => goOnAfter(PhotoQueueActions.drop(fileName))}
              onAddMore={onAddMore}
            />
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
        <QueuePhoto photo={photo} onCrop={isWaiting ? onCrop : undefined} />
        <View style={styles.below}>
          {hasRoom && <QueueStrip photos={queue.photos} index={index} onChoose={onChoose} />}
          {isWaiting ? (
            <>
              <TextField
                ref={nameField}
                autoFocus
                label={labelOf(NAME_FIELD)}
                value={name}
                error={
                  refusal?.fileName === fileName && refusal.name === name
                    ? refusal.error
                    : undefined
                }
                hint={lastPiece && t('lastPiece', { name: lastPiece.name })}
                returnKeyType="next"
                submitBehavior="submit"
                blurOnSubmit={false}
                onChange={setName}
                onSubmitEditing={onSave}
              />
              {!!suggestion && (
                <ChipRow>
                  <Chip
                    title={t('useFileName', { name: suggestion })}
                    onPress={() => setName(suggestion)}
                  />
                </ChipRow>
              )}
              <CarriedLabels queue={queue} lastPiece={lastPiece} />
            </>
          ) : (
            <AppText variant="figure" style={styles.outcome}>
              {ownPiece ? t('filed', { name: ownPiece.name }) : t('dropped')}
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
  below: { gap: SPACE.medium, paddingHorizontal: SPACE.large, paddingTop: SPACE.medium },
  outcome: { paddingVertical: SPACE.large },
});

import PropTypes from 'prop-types';
import { useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { labelOf } from '../../localization';
import { categoryOfNewPiece, findPhoto, NAME_FIELD, nameFromFile } from '../../records';
import { selectCurrentPhoto, selectLabels, selectLastPieceName } from '../../selectors';
import { Chip, ChipRow, TextField } from '../../widgets';
import { CarriedLabels } from './CarriedLabels';

/** The new piece's name, category and location. A keystroke renders nothing else. */
export const NameFields = ({ inputRef, queue, photo, names, refusal, onSubmit }) => {
  const { t } = useTranslation('photoQueue');
  const store = useStore();
  const { category } = useSelector(selectLabels);
  const lastName = useSelector(selectLastPieceName);
  const [, renderAgain] = useReducer(count => count + 1, 0);
  const name = names.of(photo);
  const suggestion = !name && nameFromFile(photo.originalName);

  const currentPhoto = () => selectCurrentPhoto(store.getState());
  const setName = text => {
    names.set(currentPhoto() ?? photo, text);
    renderAgain();
  };
  const onChange = text => {
    if (currentPhoto()) setName(names.readField(currentPhoto(), text));
  };

  // If a picture proves unreadable in mid-word, the word stays whole, on the photo that is shown.
  const shownBefore = useRef(photo);
  const onShown = useEffectEvent(() => {
    const before = shownBefore.current;
    shownBefore.current = photo;
    if (!findPhoto(queue, before.id) && names.of(before) && !name) setName(names.of(before));
  });
  useEffect(() => {
    onShown();
  }, [photo.id]);

  return (
    <>
      <TextField
        ref={inputRef}
        autoFocus
        label={labelOf(NAME_FIELD)}
        value={name}
        error={refusal?.photoId === photo.id && refusal.name === name ? refusal.error : undefined}
        hint={lastName && t('lastPiece', { name: lastName })}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChange={onChange}
        onSubmitEditing={onSubmit}
      />
      {!!suggestion && (
        <ChipRow>
          <Chip
            title={t('useFileName', { name: suggestion })}
            onPress={() => setName(suggestion)}
          />
        </ChipRow>
      )}
      <CarriedLabels
        photoId={photo.id}
        categoryId={categoryOfNewPiece(queue, photo.id, name, category)}
        shownCategoryIds={queue.shownCategoryIds}
        locationId={queue.locationId}
      />
    </>
  );
};

NameFields.propTypes = {
  inputRef: PropTypes.object.isRequired,
  queue: PropTypes.object.isRequired,
  photo: PropTypes.object.isRequired,
  names: PropTypes.object.isRequired,
  refusal: PropTypes.object,
  onSubmit: PropTypes.func.isRequired,
};

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles, useColors } from '../../../globalStyles';
import { describeProblem, labelOf } from '../../../localization';
import { CAPTION_FIELD, readField } from '../../../records';
import { AppText, Glyph, Photo, Tag, Touchable, useDialogs } from '../../../widgets';
import { memoFormPart } from './memoFormPart';
import { useFormPhotos } from './useFormPhotos';

const SIDE = 84;

/** A form's photos, the cover first. Tapping one offers a caption, a crop, "Use as cover" and removal. */
export const PhotosField = memoFormPart(
  () => ['photos'],
  ({ form, isSingle, isLarge }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { accent } = useColors();
    const { menu, prompt } = useDialogs();
    const { add, crop, isTaking, cancel } = useFormPhotos(form, isSingle);
    const { photos } = form.values;
    const setPhotos = change => form.setValue('photos', change);
    const isPanel = isLarge && photos.length === 0;
    const addLabel = isSingle && photos.length > 0 ? 'photos.replace' : 'photos.add';

    const editCaption = async photo => {
      const caption = await prompt({
        title: t('photos.caption'),
        label: labelOf(CAPTION_FIELD),
        initialText: photo.caption,
        input: { placeholder: t('photos.captionHint') },
        submit: text => {
          const result = readField(CAPTION_FIELD, text);
          return result.problem
            ? { error: describeProblem(result) }
            : { value: result.value ?? '' };
        },
      });
      if (caption === undefined) return;
      setPhotos(current => current.map(other => (other === photo ? { ...photo, caption } : other)));
    };

    const openMenu = (photo, title) => {
      const others = photos.filter(other => other !== photo);
      menu(title, [
        { label: t('photos.caption'), icon: 'text-short', onPress: () => editCaption(photo) },
        { label: t('device:crop.title'), icon: 'crop', onPress: () => crop(photo) },
        photo !== photos[0] && {
          label: t('photos.makeCover'),
          icon: 'star-outline',
          onPress: () => setPhotos([photo, ...others]),
        },
        {
          label: t('photos.remove'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => setPhotos(others),
        },
      ]);
    };

    return (
      <View style={styles.strip}>
        {photos.map((photo, index) => {
          const name = photo.caption || t('photos.numbered', { number: index + 1 });
          return (
            <Touchable
              key={photo.fileName}
              label={name}
              onPress={() => openMenu(photo, name)}
              style={styles.tile}
            >
              <Photo name={photo.fileName} side={SIDE} />
              {!!photo.caption && (
                <AppText variant="small" tone="quiet" lines={1}>
                  {photo.caption}
                </AppText>
              )}
              {index === 0 && photos.length > 1 && (
                <View style={styles.cover}>
                  <Tag>{t('photos.cover')}</Tag>
                </View>
              )}
            </Touchable>
          );
        })}
        <Touchable onPress={isTaking ? cancel : add} style={[styles.add, isPanel && styles.panel]}>
          {isTaking ? (
            <ActivityIndicator aria-hidden color={accent} />
          ) : (
            <Glyph name="camera-plus-outline" size={isPanel ? 32 : undefined} tone="accent" />
          )}
          <AppText variant={isPanel ? 'body' : 'small'} tone="accent" isCentered>
            {t(isTaking ? 'device:stopWaiting' : addLabel)}
          </AppText>
        </Touchable>
      </View>
    );
  }
);

PhotosField.propTypes = {
  form: PropTypes.object.isRequired,
  isSingle: PropTypes.bool,
  isLarge: PropTypes.bool,
};

const useStyles = themedStyles(colors => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.medium },
  tile: { width: SIDE },
  cover: { position: 'absolute', top: 2, left: 2 },
  add: {
    minWidth: SIDE,
    minHeight: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.small,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.panel,
  },
  panel: { width: '100%', minHeight: 132 },
}));

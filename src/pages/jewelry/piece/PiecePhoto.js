import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { JewelryActions } from '../../../actions';
import { SPACE, themedStyles } from '../../../globalStyles';
import { useEditGuard, useTask } from '../../../hooks';
import { AppText, Glyph, Touchable } from '../../../widgets';
import { PhotoBanner, useTakePhotos } from '../../shared';

const AddPhoto = ({ pieceId, name }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const guard = useEditGuard();
  const { run } = useTask();
  const { takePhotos, isTaking } = useTakePhotos();

  const add = async () => {
    const { fileNames, hasWarned } = await takePhotos();
    if (fileNames.length === 0) return;
    // A notice would replace the warning about the pictures that were left out.
    run(JewelryActions.addPhotos(pieceId, fileNames), {
      notice: !hasWarned && t('piece:form.saved', { name }),
    });
  };

  return (
    <Touchable isDisabled={isTaking} style={styles.offer} onPress={guard(add)}>
      <Glyph name="camera-plus-outline" size={32} tone="accent" />
      <AppText tone="accent">{t('photos.add')}</AppText>
    </Touchable>
  );
};

AddPhoto.propTypes = { pieceId: PropTypes.string.isRequired, name: PropTypes.string.isRequired };

/** The piece's cover photo, or a button to add one. */
export const PiecePhoto = ({ piece }) =>
  piece.photos?.length > 0 || piece.deleted ? (
    <PhotoBanner record={piece} />
  ) : (
    <AddPhoto pieceId={piece.id} name={piece.name} />
  );

PiecePhoto.propTypes = { piece: PropTypes.object.isRequired };

const useStyles = themedStyles(colors => ({
  offer: {
    alignItems: 'center',
    gap: SPACE.small,
    padding: SPACE.large,
    backgroundColor: colors.panel,
  },
}));

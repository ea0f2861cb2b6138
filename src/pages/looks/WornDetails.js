import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useEditGuard } from '../../hooks';
import { canWearAgain } from '../../records';
import { selectToday } from '../../selectors';
import { ActionButton, ButtonRow } from '../../widgets';
import { ROUTES } from '../routes';
import { PackButton } from './plans/PackButton';
import { PiecesCard } from './PiecesCard';
import { useWearAgain } from './wear/useWearAgain';

/** The body of a worn look's page. */
export const WornDetails = ({ look, pieces, onChoosePieces }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const wearAgain = useWearAgain();
  const today = useSelector(selectToday);

  if (pieces.length === 0) {
    return <ActionButton variant="filled" title={t('choosePieces')} onPress={onChoosePieces} />;
  }
  return (
    <>
      {pieces.some(piece => !piece.deleted) && (
        <ButtonRow>
          {canWearAgain(look, pieces, today) && (
            <ActionButton variant="filled" title={t('wearAgain')} onPress={() => wearAgain(look)} />
          )}
          <ActionButton
            title={t('again.title')}
            onPress={guard(() => navigation.push(ROUTES.wearAgain, { id: look.id }))}
          />
        </ButtonRow>
      )}
      <PiecesCard title={t('common:pieces', { count: pieces.length })} pieces={pieces} />
      <PackButton pieces={pieces} />
    </>
  );
};

WornDetails.propTypes = {
  look: PropTypes.object.isRequired,
  pieces: PropTypes.array.isRequired,
  onChoosePieces: PropTypes.func.isRequired,
};

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../../hooks';
import { ActionButton, ButtonRow } from '../../../widgets';
import { useWearToday } from '../../looks';

export const PieceButtons = ({ piece, actions }) => {
  const { t } = useTranslation('piece');
  const { isWornToday, wearToday } = useWearToday(piece);
  const isTravelling = useRecord('travelItem', piece.id)?.deleted === false;

  if (piece.deleted) {
    return (
      <ActionButton variant="filled" title={t('more:deleted.restore')} onPress={actions.restore} />
    );
  }
  if (piece.status !== 'owned') {
    return (
      <ButtonRow>
        <ActionButton
          title={t(`status.edit.${piece.status}`)}
          onPress={() => actions.mark(piece.status)}
        />
        <ActionButton title={t('mark.owned')} onPress={actions.markOwned} />
      </ButtonRow>
    );
  }
  return (
    <>
      <ButtonRow>
        <ActionButton
          variant={isWornToday ? 'outlined' : 'filled'}
          icon={isWornToday ? 'check' : undefined}
          title={t(isWornToday ? 'looks:wornToday' : 'looks:wearToday')}
          onPress={wearToday}
        />
        <ActionButton
          title={t(isTravelling ? 'lists:travel.takeOff' : 'lists:travel.putOn')}
          onPress={isTravelling ? actions.unpack : actions.pack}
        />
      </ButtonRow>
      <ButtonRow>
        <ActionButton title={t('mark.sold')} onPress={() => actions.mark('sold')} />
        <ActionButton title={t('mark.given')} onPress={() => actions.mark('given')} />
      </ButtonRow>
    </>
  );
};

PieceButtons.propTypes = {
  piece: PropTypes.object.isRequired,
  actions: PropTypes.object.isRequired,
};

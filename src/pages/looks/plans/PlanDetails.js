import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { LookActions } from '../../../actions';
import { CORNER_RADIUS } from '../../../globalStyles';
import { useEditGuard } from '../../../hooks';
import { isPlanDue, pieceIdsOf } from '../../../records';
import { selectToday } from '../../../selectors';
import { ActionButton, ButtonRow } from '../../../widgets';
import { PiecesCard } from '../PiecesCard';
import { useLookTask } from '../wear/useLookTask';
import { GiftOffers } from './GiftOffers';
import { PackButton } from './PackButton';
import { PlanQuestion } from './PlanQuestion';
import { usePlanActions } from './usePlanActions';
import { useWhereabouts } from './useWhereabouts';

/** Which of a plan's pieces are unavailable now, and where the rest are. */
const PiecesToFetch = ({ pieces }) => {
  const { t } = useTranslation('looks');
  const { places, out, gone } = useWhereabouts(pieces);
  return (
    <>
      <PiecesCard title={t('plan.goneTitle')} pieces={gone} />
      <PiecesCard title={t('plan.outTitle')} pieces={out} />
      {places.map(({ location, pieces: kept }) => (
        <PiecesCard
          key={location?.id ?? ''}
          title={
            location ? t('plan.fetchFrom', { location: location.name }) : t('piece:noLocation')
          }
          pieces={kept}
          isLocationShown={false}
        />
      ))}
    </>
  );
};

PiecesToFetch.propTypes = { pieces: PropTypes.array.isRequired };

/** The body of a plan's page. Once its day has passed, there is nothing left to fetch. */
export const PlanDetails = ({ plan, pieces, onChoosePieces }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const runAsking = useLookTask();
  const today = useSelector(selectToday);
  const isDue = isPlanDue(plan, today);
  const { move } = usePlanActions(plan);
  const addGift = guard(gift =>
    runAsking(
      ask => LookActions.addAndRemovePieces(plan.id, { added: [gift.id] }, ask),
      () => t('joined', { piece: gift.name, name: plan.name })
    )
  );

  return (
    <>
      {isDue && (
        <PlanQuestion isMain plan={plan} onDropped={navigation.goBack} style={styles.question} />
      )}
      <ButtonRow>
        <ActionButton
          variant={pieces.length > 0 || isDue ? 'outlined' : 'filled'}
          title={t('choosePieces')}
          onPress={onChoosePieces}
        />
        {!isDue && <ActionButton title={t('plan.move')} onPress={move} />}
      </ButtonRow>
      {plan.plannedFor < today ? (
        <PiecesCard title={t('common:pieces', { count: pieces.length })} pieces={pieces} />
      ) : (
        <PiecesToFetch pieces={pieces} />
      )}
      <GiftOffers
        people={plan.people}
        chosenIds={pieceIdsOf(plan)}
        onAdd={addGift}
        onSeeAll={onChoosePieces}
      />
      <PackButton pieces={pieces} />
    </>
  );
};

PlanDetails.propTypes = {
  plan: PropTypes.object.isRequired,
  pieces: PropTypes.array.isRequired,
  onChoosePieces: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ question: { borderRadius: CORNER_RADIUS } });

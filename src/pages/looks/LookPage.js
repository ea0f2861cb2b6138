import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordActions } from '../../actions';
import { useEditGuard, useShare } from '../../hooks';
import { formatDate } from '../../localization';
import { coverOf, dayOfLook, isNamedLook, isPlan, photographedIn } from '../../records';
import { foldText, joinParts } from '../../utilities';
import { AppText, Chip, ChipRow, IconAction, ScrollBody, useDialogs } from '../../widgets';
import { ROUTES } from '../routes';
import { Page, useDeleteRecord } from '../shared';
import { LookBanner } from './LookBanner';
import { sharedTextOf } from './lookText';
import { PlanDetails } from './plans/PlanDetails';
import { usePiecesOf } from './usePiecesOf';
import { withLook } from './withLook';
import { WornDetails } from './WornDetails';

const LookDetail = ({ look }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const guard = useEditGuard();
  const share = useShare();
  const deleteRecord = useDeleteRecord();
  const pieces = usePiecesOf(look);
  const { id, name, people = [] } = look;
  const date = formatDate(dayOfLook(look), 'longDay');
  const title = isNamedLook(look) ? name : date;
  const plannedDay = isNamedLook(look) ? t('plan.for', { date }) : t('plan.heading');
  const facts = joinParts(isPlan(look) ? plannedDay : isNamedLook(look) && date, look.occasion);

  const onEdit = guard(() => navigation.push(ROUTES.lookForm, { id }));
  const onChoosePieces = guard(() => navigation.push(ROUTES.lookPieces, { id }));
  const onShare = () => {
    const shown = photographedIn(look, pieces).filter(record => !record.deleted);
    return share({ message: sharedTextOf(look), photoNames: shown.map(coverOf) });
  };
  const onDelete = () =>
    deleteRecord({
      name,
      message: t(isPlan(look) ? 'plan.deleteHint' : 'deleteHint'),
      action: RecordActions.remove('look', id),
      onDeleted: navigation.goBack,
    });
  const openMenu = () =>
    menu(title, [
      { label: t('choosePieces'), icon: 'diamond-stone', onPress: onChoosePieces },
      { label: t('common:delete'), icon: 'delete-outline', isDestructive: true, onPress: onDelete },
    ]);

  return (
    <Page
      actions={
        <>
          <IconAction icon="share-variant-outline" label={t('common:share')} onPress={onShare} />
          <IconAction icon="pencil-outline" label={t('common:edit')} onPress={onEdit} />
          <IconAction icon="dots-vertical" label={t('common:moreActions')} onPress={openMenu} />
        </>
      }
    >
      <ScrollBody top={<LookBanner look={look} pieces={pieces} />}>
        <View>
          <AppText role="heading" aria-level={1} variant="title">
            {title}
          </AppText>
          {!!facts && <AppText tone="quiet">{facts}</AppText>}
        </View>
        {people.length > 0 && (
          <ChipRow>
            <AppText tone="quiet">{t('company')}</AppText>
            {people.map(person => (
              <Chip
                key={person}
                title={person}
                onPress={() => navigation.push(ROUTES.person, { personKey: foldText(person) })}
              />
            ))}
          </ChipRow>
        )}
        {!!look.details && <AppText selectable>{look.details}</AppText>}
        {isPlan(look) ? (
          <PlanDetails plan={look} pieces={pieces} onChoosePieces={onChoosePieces} />
        ) : (
          <WornDetails look={look} pieces={pieces} onChoosePieces={onChoosePieces} />
        )}
      </ScrollBody>
    </Page>
  );
};

LookDetail.propTypes = { look: PropTypes.object.isRequired };

export const LookPage = withLook(LookDetail);

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordActions } from '../../actions';
import { useEditGuard } from '../../hooks';
import { formatDate } from '../../localization';
import { coverOf, dayOfLook, isPlan } from '../../records';
import { foldText } from '../../utilities';
import { AppText, Chip, ChipRow, HEADER_CHARACTERS, IconAction, ScrollBody } from '../../widgets';
import { ROUTES } from '../routes';
import { Page, PhotoBanner, useDeleteRecord } from '../shared';
import { LookPicture } from './LookPicture';
import { PlanDetails } from './plans/PlanDetails';
import { usePiecesOf } from './usePiecesOf';
import { withLook } from './withLook';
import { WornDetails } from './WornDetails';

const LookDetail = ({ look }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const deleteRecord = useDeleteRecord();
  const pieces = usePiecesOf(look);
  const { id, name, people = [] } = look;

  const onEdit = guard(() => navigation.push(ROUTES.lookForm, { id }));
  const onChoosePieces = guard(() => navigation.push(ROUTES.lookPieces, { id }));
  const onDelete = () =>
    deleteRecord({
      name,
      message: t(isPlan(look) ? 'plan.deleteHint' : 'deleteHint'),
      action: RecordActions.remove('look', id),
      onDeleted: navigation.goBack,
    });

  const banner =
    !coverOf(look) && pieces.some(coverOf) ? (
      <View style={styles.mosaic}>
        <LookPicture isWide look={look} pieces={pieces.filter(coverOf)} />
      </View>
    ) : (
      <PhotoBanner record={look} />
    );

  return (
    <Page
      title={name}
      actions={
        <>
          <IconAction icon="pencil-outline" label={t('common:edit')} onPress={onEdit} />
          <IconAction icon="delete-outline" label={t('common:delete')} onPress={onDelete} />
        </>
      }
    >
      <ScrollBody top={banner}>
        <View>
          {name.length > HEADER_CHARACTERS && <AppText variant="figure">{name}</AppText>}
          {isPlan(look) && <AppText tone="accent">{t('fields:labels.plannedFor')}</AppText>}
          <AppText variant="figure">{formatDate(dayOfLook(look), 'longDay')}</AppText>
          {!!look.occasion && <AppText tone="quiet">{look.occasion}</AppText>}
        </View>
        {people.length > 0 && (
          <ChipRow>
            <AppText tone="quiet">{t('fields:labels.people')}</AppText>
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

const styles = StyleSheet.create({ mosaic: { width: '100%', aspectRatio: 5 / 2 } });

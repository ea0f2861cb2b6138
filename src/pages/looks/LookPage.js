import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordActions } from '../../actions';
import { useEditGuard, useRecord } from '../../hooks';
import { formatDate } from '../../localization';
import { coverOf } from '../../records';
import {
  HEADER_CHARACTERS,
  ActionButton,
  AppText,
  IconAction,
  ScrollBody,
  SectionCard,
} from '../../widgets';
import { ROUTES } from '../routes';
import { GonePage, Page, PhotoBanner, useDeleteRecord } from '../shared';
import { LookPicture } from './LookPicture';
import { LookPieceRow } from './LookPieceRow';
import { usePiecesOf } from './usePiecesOf';
import { useWearAgain } from './useWearAgain';

const LookDetail = ({ look }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const deleteRecord = useDeleteRecord();
  const pieces = usePiecesOf(look);
  const wearAgain = useWearAgain(look, pieces);
  const { id, name } = look;

  const onEdit = guard(() => navigation.push(ROUTES.lookForm, { id }));
  const onDelete = () =>
    deleteRecord({
      name,
      message: t('deleteHint'),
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
          <AppText variant="figure">{formatDate(look.dateWorn, 'longDay')}</AppText>
          {!!look.occasion && <AppText tone="quiet">{look.occasion}</AppText>}
        </View>
        {!!look.details && <AppText selectable>{look.details}</AppText>}
        {wearAgain && <ActionButton variant="filled" title={t('wearAgain')} onPress={wearAgain} />}
        {pieces.length > 0 ? (
          <SectionCard title={t('common:pieces', { count: pieces.length })}>
            {pieces.map((piece, index) => (
              <LookPieceRow
                key={piece.id}
                piece={piece}
                index={index}
                onPress={
                  piece.name ? () => navigation.push(ROUTES.piece, { id: piece.id }) : undefined
                }
              />
            ))}
          </SectionCard>
        ) : (
          <ActionButton title={t('choosePieces')} onPress={onEdit} />
        )}
      </ScrollBody>
    </Page>
  );
};

LookDetail.propTypes = { look: PropTypes.object.isRequired };

export const LookPage = () => {
  const { t } = useTranslation('looks');
  const look = useRecord('look', useRoute().params.id);
  return look && !look.deleted ? <LookDetail look={look} /> : <GonePage title={t('title')} />;
};

const styles = StyleSheet.create({ mosaic: { width: '100%', aspectRatio: 5 / 2 } });

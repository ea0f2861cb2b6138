import { useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../../hooks';
import { isPurged, STATUSES } from '../../../records';
import { IconAction, ScrollBody, useDialogs } from '../../../widgets';
import { GonePage, Page, PhotoBanner } from '../../shared';
import { PieceButtons } from './PieceButtons';
import { PieceFacts } from './PieceFacts';
import { PieceFigures } from './PieceFigures';
import { PieceHeading } from './PieceHeading';
import { PieceLooks } from '../PieceLooks';
import { PieceHistory } from './PieceHistory';
import { usePieceActions } from './usePieceActions';

const STATUS_ICONS = { sold: 'cash', given: 'gift-outline', lost: 'alert-outline' };

const PieceDetail = ({ piece }) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();
  const actions = usePieceActions(piece);

  // An owned piece has buttons for selling and giving.
  const otherStatuses =
    piece.status === 'owned'
      ? ['lost']
      : STATUSES.filter(status => status !== 'owned' && status !== piece.status);
  const openMenu = () =>
    menu(piece.name, [
      { label: t('addAppraisal'), icon: 'certificate-outline', onPress: actions.appraise },
      { label: t('duplicate'), icon: 'content-copy', onPress: actions.duplicate },
      ...otherStatuses.map(status => ({
        label: t(`mark.${status}`),
        icon: STATUS_ICONS[status],
        onPress: () => actions.mark(status),
      })),
      {
        label: t('common:delete'),
        icon: 'delete-outline',
        isDestructive: true,
        onPress: actions.remove,
      },
    ]);

  return (
    <Page
      title={piece.name}
      actions={
        !piece.deleted && (
          <>
            <IconAction icon="pencil-outline" label={t('common:edit')} onPress={actions.edit} />
            <IconAction icon="dots-vertical" label={t('common:moreActions')} onPress={openMenu} />
          </>
        )
      }
    >
      <ScrollBody top={<PhotoBanner record={piece} />}>
        <PieceHeading piece={piece} onMove={actions.move} />
        <PieceFigures piece={piece} />
        <PieceButtons piece={piece} actions={actions} />
        <PieceHistory piece={piece} />
        <PieceFacts piece={piece} />
        <PieceLooks pieceId={piece.id} />
      </ScrollBody>
    </Page>
  );
};

PieceDetail.propTypes = { piece: PropTypes.object.isRequired };

export const PiecePage = () => {
  const { t } = useTranslation('piece');
  const piece = useRecord('jewelry', useRoute().params.id);
  if (!piece || isPurged(piece)) return <GonePage title={t('unknownPiece')} />;
  return <PieceDetail piece={piece} />;
};

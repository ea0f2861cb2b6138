import { useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useRecord } from '../../../hooks';
import { isPurged } from '../../../records';
import { BelowFold, IconAction, ScrollBody } from '../../../widgets';
import { PieceLooks } from '../../looks';
import { GonePage, Page } from '../../shared';
import { PieceButtons } from './PieceButtons';
import { PieceFacts } from './PieceFacts';
import { PieceFigures } from './PieceFigures';
import { PieceHeading } from './PieceHeading';
import { PieceHistory } from './PieceHistory';
import { PiecePapers } from './PiecePapers';
import { PiecePhoto } from './PiecePhoto';
import { PieceSet } from './PieceSet';
import { PieceStory } from './PieceStory';
import { PieceWhereabouts } from './PieceWhereabouts';
import { usePieceActions } from './usePieceActions';
import { usePieceMenu } from './usePieceMenu';
import { useRemake } from './useRemake';

const PieceDetail = ({ piece }) => {
  const { t } = useTranslation('piece');
  const actions = usePieceActions(piece);
  const remake = useRemake(piece);
  const openMenu = usePieceMenu(piece, actions);

  return (
    <Page
      actions={
        !piece.deleted && (
          <>
            <IconAction icon="pencil-outline" label={t('common:edit')} onPress={actions.edit} />
            <IconAction icon="dots-vertical" label={t('common:moreActions')} onPress={openMenu} />
          </>
        )
      }
    >
      <ScrollBody top={<PiecePhoto piece={piece} />}>
        <PieceHeading piece={piece} />
        <PieceWhereabouts piece={piece} remadeInto={remake.remadeInto} actions={actions} />
        {!!piece.story && <PieceStory story={piece.story} />}
        <PieceButtons piece={piece} actions={actions} />
        <PieceHistory piece={piece} remake={remake} actions={actions} />
        <BelowFold>
          <PieceFigures piece={piece} />
          <PieceSet piece={piece} onChange={actions.editSet} />
          <PieceFacts piece={piece} />
          <PiecePapers piece={piece} />
          <PieceLooks pieceId={piece.id} />
        </BelowFold>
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

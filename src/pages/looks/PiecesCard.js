import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { SectionCard } from '../../widgets';
import { ROUTES } from '../routes';
import { LookPieceRow } from './LookPieceRow';

/** Some pieces of a look, each leading to its page. Other props go to `LookPieceRow`. */
export const PiecesCard = ({ title, pieces, ...props }) => {
  const navigation = useNavigation();
  if (pieces.length === 0) return null;
  return (
    <SectionCard title={title}>
      {pieces.map((piece, index) => (
        <LookPieceRow
          key={piece.id}
          piece={piece}
          index={index}
          onPress={piece.name ? () => navigation.push(ROUTES.piece, { id: piece.id }) : undefined}
          {...props}
        />
      ))}
    </SectionCard>
  );
};

PiecesCard.propTypes = { title: PropTypes.string.isRequired, pieces: PropTypes.array.isRequired };

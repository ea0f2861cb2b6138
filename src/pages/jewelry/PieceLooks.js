import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate } from '../../localization';
import { looksWithPiece, selectLooks } from '../../selectors';
import { joinParts } from '../../utilities';
import { FactRow, ItemRow, MenuRow, SectionCard } from '../../widgets';
import { ROUTES } from '../routes';
import { pictureOf } from '../shared';

const MOST_SHOWN = 3;

export const PieceLooks = ({ pieceId }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const allLooks = useSelector(selectLooks);
  const looks = useMemo(() => looksWithPiece(allLooks, pieceId), [allLooks, pieceId]);
  if (looks.length === 0) return null;

  return (
    <SectionCard title={t('title')}>
      <FactRow label={t('lastWorn')} value={formatDate(looks[0].dateWorn)} />
      {looks.slice(0, MOST_SHOWN).map((look, index) => (
        <ItemRow
          key={look.id}
          isInCard
          index={index + 1}
          picture={pictureOf(look)}
          title={look.name}
          subtitle={joinParts(formatDate(look.dateWorn), look.occasion)}
          onPress={() => navigation.push(ROUTES.look, { id: look.id })}
        />
      ))}
      {looks.length > MOST_SHOWN && (
        <MenuRow
          tone="accent"
          title={t('allLooks', { count: looks.length })}
          endIcon="chevron-right"
          onPress={() => navigation.push(ROUTES.someLooks, { pieceId })}
        />
      )}
    </SectionCard>
  );
};

PieceLooks.propTypes = { pieceId: PropTypes.string.isRequired };

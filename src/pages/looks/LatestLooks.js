import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../widgets';
import { ROUTES } from '../routes';
import { LookRow } from './LookRow';
import { useOpenLook } from './useOpenLook';

/** The first `most` of `looks` as rows of a card, and a way to the rest: `SomeLooksPage` with `params`. */
export const LatestLooks = ({ looks, most, params }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const openLook = useOpenLook();
  return (
    <>
      {looks.slice(0, most).map((look, index) => (
        <LookRow key={look.id} look={look} index={index} onPress={() => openLook(look)} />
      ))}
      {looks.length > most && (
        <MenuRow
          tone="accent"
          title={t('allLooks', { count: looks.length })}
          endIcon="chevron-right"
          onPress={() => navigation.push(ROUTES.someLooks, params)}
        />
      )}
    </>
  );
};

LatestLooks.propTypes = {
  looks: PropTypes.array.isRequired,
  most: PropTypes.number.isRequired,
  params: PropTypes.object.isRequired,
};

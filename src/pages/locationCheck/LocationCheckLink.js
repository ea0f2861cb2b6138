import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useEditGuard } from '../../hooks';
import { formatDate } from '../../localization';
import { selectLastChecked, selectLocationCheck } from '../../selectors';
import { MenuRow } from '../../widgets';
import { ROUTES } from '../routes';

/** The link that starts a location's check. It says when the last one was. */
export const LocationCheckLink = ({ locationId }) => {
  const { t } = useTranslation('locationCheck');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const lastChecked = useSelector(state => selectLastChecked(state, locationId));
  const isUnderWay = useSelector(state => !!selectLocationCheck(state, locationId));
  return (
    <MenuRow
      icon="clipboard-check-outline"
      tone="accent"
      title={t(isUnderWay ? 'resume' : 'start')}
      detail={lastChecked && t('lastChecked', { date: formatDate(lastChecked) })}
      endIcon="chevron-right"
      onPress={guard(() => navigation.navigate(ROUTES.locationCheck, { locationId }))}
    />
  );
};

LocationCheckLink.propTypes = { locationId: PropTypes.string.isRequired };

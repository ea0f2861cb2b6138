import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useEditGuard } from '../../hooks';
import { formatDate } from '../../localization';
import { selectLastChecked, selectLocationCheck, selectNotSeenCounts } from '../../selectors';
import { MenuRow, SectionCard } from '../../widgets';
import { ROUTES } from '../routes';

/** The link that starts a location's check. It says when the last one was, and what it missed. */
export const LocationCheckLink = ({ locationId }) => {
  const { t } = useTranslation('locationCheck');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const lastChecked = useSelector(state => selectLastChecked(state, locationId));
  const isUnderWay = useSelector(state => !!selectLocationCheck(state, locationId));
  const count = useSelector(state => selectNotSeenCounts(state).get(locationId));
  const open = guard(params =>
    navigation.navigate(ROUTES.locationCheck, { locationId, ...params })
  );
  return (
    <SectionCard>
      <MenuRow
        icon="clipboard-check-outline"
        tone="accent"
        title={t(isUnderWay ? 'resume' : 'start')}
        detail={lastChecked && t('lastChecked', { date: formatDate(lastChecked) })}
        endIcon="chevron-right"
        onPress={open}
      />
      {!!count && (
        <MenuRow
          icon="eye-off-outline"
          title={t('notSeen', { count })}
          endIcon="chevron-right"
          onPress={() => open(!isUnderWay && { showsNotSeen: true })}
        />
      )}
    </SectionCard>
  );
};

LocationCheckLink.propTypes = { locationId: PropTypes.string.isRequired };

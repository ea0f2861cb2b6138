import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useKeepOpenAfterUnlock } from '../../hooks';
import { translate } from '../../localization';
import { expectedAt, PIECE_ORDERS, selectLabels, selectLocationCheck } from '../../selectors';
import { GonePage } from '../shared';
import { NotSeenPage } from './NotSeenPage';
import { TickOffPage } from './TickOffPage';

/**
 * A check of the location `locationId`: first its pieces to tick off, then those not seen. With
 * `showsNotSeen` it opens on those that the last check did not find.
 */
export const LocationCheckPage = () => {
  const { params } = useRoute();
  const entries = useSelector(PIECE_ORDERS.name);
  const labels = useSelector(selectLabels);
  const location = labels.location.byId.get(params.locationId);
  const locationId = location?.id;
  const check = useSelector(state => selectLocationCheck(state, locationId));
  const { expected, outCount } = useMemo(
    () => expectedAt(entries, labels, locationId),
    [entries, labels, locationId]
  );
  useKeepOpenAfterUnlock();
  if (!location) return <GonePage title={translate('locationCheck:start')} />;

  const props = { locationId, name: location.name, expected };
  return check?.notSeenIds || params.showsNotSeen ? (
    <NotSeenPage {...props} check={check} />
  ) : (
    <TickOffPage {...props} ticks={check?.ticks} outCount={outCount} />
  );
};

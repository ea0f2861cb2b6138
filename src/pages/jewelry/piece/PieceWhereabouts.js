import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatDate } from '../../../localization';
import { isOverdue, isOwned, notSeenDateOf, openStayOf, stayAtDepartureOf } from '../../../records';
import { selectToday } from '../../../selectors';
import { useDialogs } from '../../../widgets';
import { tagOf, useLocationName } from '../../shared';
import { EVENT_ICONS } from './eventIcons';
import { StatusLine } from './StatusLine';
import { describeStay } from './stayWords';

const StayLine = ({ stay, location, actions }) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();
  const isLate = isOverdue(stay, useSelector(selectToday));
  const title = describeStay(stay);
  const due =
    stay.dueDate && t(isLate ? 'stay.overdue' : 'stay.due', { date: formatDate(stay.dueDate) });

  const openMenu = () =>
    menu(title, [
      {
        label: t('stay.backWithDetails'),
        icon: 'home-import-outline',
        onPress: () => actions.editStay({ stay, isBack: true }),
      },
      stay.reason === 'consignment' && {
        label: t('mark.sold'),
        icon: EVENT_ICONS.sold,
        onPress: () => actions.mark('sold'),
      },
      { label: t('stay.edit'), icon: 'pencil-outline', onPress: () => actions.editStay({ stay }) },
      { label: t('stay.moveHome'), icon: 'map-marker-outline', onPress: actions.move },
    ]);

  return (
    <StatusLine
      icon={isLate ? 'clock-alert-outline' : EVENT_ICONS[stay.reason]}
      title={title}
      details={[due, location && t('stay.home', { location })]}
      isUrgent={isLate}
      onPress={openMenu}
      action={t('stay.back')}
      onAction={actions.markReturned}
    />
  );
};

StayLine.propTypes = {
  stay: PropTypes.object.isRequired,
  location: PropTypes.string,
  actions: PropTypes.object.isRequired,
};

const GoneLine = ({ piece, location, remadeInto, actions }) => {
  const { t } = useTranslation('piece');
  if (remadeInto && !piece.deleted) {
    return (
      <StatusLine
        icon={EVENT_ICONS.remade}
        title={t('history.remadeWith', { who: remadeInto.name })}
        action={t('remake.open')}
        onAction={() => actions.openPiece(remadeInto.id)}
      />
    );
  }
  const stay = stayAtDepartureOf(piece);
  const lastKept = location && t('lastKept', { location });
  return (
    <StatusLine
      icon={piece.deleted ? 'delete-outline' : EVENT_ICONS[piece.status]}
      title={tagOf(piece)}
      details={[stay ? describeStay(stay, 'stay.while') : lastKept]}
    />
  );
};

GoneLine.propTypes = {
  piece: PropTypes.object.isRequired,
  location: PropTypes.string,
  remadeInto: PropTypes.object,
  actions: PropTypes.object.isRequired,
};

const HomeLine = ({ piece, location, actions }) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();
  const title = location ?? t('noLocation');
  const notSeenDate = notSeenDateOf(piece);
  const lastSeen = piece.lastSeenDate && t('lastSeen', { date: formatDate(piece.lastSeenDate) });
  if (!notSeenDate) {
    return (
      <StatusLine
        icon="map-marker-outline"
        title={title}
        details={[lastSeen]}
        action={t(location ? 'move' : 'common:choose')}
        onAction={actions.move}
      />
    );
  }
  const openMenu = () =>
    menu(title, [
      { label: t('move'), icon: 'map-marker-outline', onPress: actions.move },
      { label: t('mark.lost'), icon: EVENT_ICONS.lost, onPress: () => actions.mark('lost') },
    ]);
  return (
    <StatusLine
      isUrgent
      icon="eye-off-outline"
      title={title}
      details={[t('notSeen', { date: formatDate(notSeenDate) }), lastSeen]}
      onPress={openMenu}
      action={t('locationCheck:found')}
      onAction={actions.markFound}
    />
  );
};

HomeLine.propTypes = {
  piece: PropTypes.object.isRequired,
  location: PropTypes.string,
  actions: PropTypes.object.isRequired,
};

/** Where the piece is kept, who has it for now or that it is gone; and who it is meant for. */
export const PieceWhereabouts = ({ piece, remadeInto, actions }) => {
  const { t } = useTranslation('piece');
  const location = useLocationName(piece);
  const stay = openStayOf(piece);
  if (!isOwned(piece)) return <GoneLine {...{ piece, location, remadeInto, actions }} />;
  return (
    <View>
      {stay ? (
        <StayLine {...{ stay, location, actions }} />
      ) : (
        <HomeLine {...{ piece, location, actions }} />
      )}
      {!!piece.meantFor && (
        <StatusLine
          isSecond
          icon="account-heart-outline"
          title={t('meantFor', { who: piece.meantFor })}
          onPress={() => actions.openPerson(piece.meantFor)}
          action={t('giveNow')}
          onAction={() => actions.mark('given')}
        />
      )}
    </View>
  );
};

PieceWhereabouts.propTypes = {
  piece: PropTypes.object.isRequired,
  remadeInto: PropTypes.object,
  actions: PropTypes.object.isRequired,
};

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate } from '../../../localization';
import { isOverdue, isOwned, openStayOf } from '../../../records';
import { selectToday } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { useDialogs } from '../../../widgets';
import { tagOf, useLocationName } from '../../shared';
import { EVENT_ICONS } from './eventIcons';
import { StatusLine } from './StatusLine';

const StayLine = ({ stay, location, actions }) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();
  const isLate = isOverdue(stay, useSelector(selectToday));
  const title = t(`stay.now.${stay.reason}${stay.withWhom ? 'With' : ''}`, { who: stay.withWhom });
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
      icon={EVENT_ICONS[stay.reason]}
      title={title}
      detail={joinParts(due, location && t('stay.home', { location }))}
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

/** Where the piece is kept, who has it for now or that it is gone; and who it is meant for. */
export const PieceWhereabouts = ({ piece, actions }) => {
  const { t } = useTranslation('piece');
  const location = useLocationName(piece);
  const stay = openStayOf(piece);

  if (!isOwned(piece)) {
    return (
      <StatusLine
        icon={piece.deleted ? 'delete-outline' : EVENT_ICONS[piece.status]}
        title={tagOf(piece)}
        detail={location && t('lastKept', { location })}
      />
    );
  }
  return (
    <>
      {stay ? (
        <StayLine {...{ stay, location, actions }} />
      ) : (
        <StatusLine
          icon="map-marker-outline"
          title={location ?? t('noLocation')}
          detail={piece.lastSeenDate && t('lastSeen', { date: formatDate(piece.lastSeenDate) })}
          action={t(location ? 'move' : 'common:choose')}
          onAction={actions.move}
        />
      )}
      {!!piece.meantFor && (
        <StatusLine
          icon="heart-outline"
          title={t('meantFor', { who: piece.meantFor })}
          onPress={() => actions.openPerson(piece.meantFor)}
          action={t('giveNow')}
          onAction={() => actions.mark('given')}
        />
      )}
    </>
  );
};

PieceWhereabouts.propTypes = {
  piece: PropTypes.object.isRequired,
  actions: PropTypes.object.isRequired,
};

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useAmount } from '../../../hooks';
import { formatDate } from '../../../localization';
import { describeOrigin, foreignKeyOf, giversOf, historyOf, openStayOf } from '../../../records';
import { joinParts } from '../../../utilities';
import { SectionCard, TimelineRow, useDialogs } from '../../../widgets';
import { EVENT_ICONS } from './eventIcons';

export const PieceHistory = ({ piece, actions }) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();
  const amount = useAmount();
  const events = historyOf(piece);
  if (events.length === 0) return null;

  const titleOf = ({ kind, who, stay }) => {
    if (kind === 'received') return describeOrigin(piece);
    const group = stay && stay === openStayOf(piece) ? 'stay.now' : 'history';
    return t(`${group}.${kind}${who ? 'With' : ''}`, { who });
  };

  const periodOf = ({ date, stay }) => {
    const [from, to] = [date, stay?.backDate].map(day => day && formatDate(day));
    if (from && to && from !== to) return t('history.period', { from, to });
    return stay && from && !to ? t('history.since', { date: from }) : (from ?? to);
  };

  const detailOf = event => {
    const { kind, source, amountKey, note, occasion } = event;
    const isConverted = source[amountKey] !== undefined && source[foreignKeyOf(amountKey)];
    const fees = kind === 'sold' && amount(piece, 'soldFees');
    return joinParts(
      periodOf(event),
      occasion,
      kind === 'lost' && note ? t('history.reference', { note }) : note,
      isConverted && amount({ ...source, [amountKey]: undefined }, amountKey),
      fees && t('history.fees', { amount: fees })
    );
  };

  const openStayMenu = event =>
    menu(titleOf(event), [
      {
        label: t('stay.editDetails'),
        icon: 'pencil-outline',
        onPress: () => actions.editStay({ stay: event.stay }),
      },
      {
        label: t('stay.remove'),
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => actions.removeStay(event.stay),
      },
    ]);

  const openerOf = event => {
    const { kind, who, stay } = event;
    if (stay) return piece.deleted ? undefined : () => openStayMenu(event);
    const people = { received: giversOf(piece), given: who && [who] }[kind] ?? [];
    if (people.length < 2) return people[0] && (() => actions.openPerson(people[0]));
    return () =>
      menu(
        titleOf(event),
        people.map(label => ({ label, onPress: () => actions.openPerson(label) }))
      );
  };

  return (
    <SectionCard title={t('history.title')}>
      {events.map(event => (
        <TimelineRow
          key={event.id}
          icon={EVENT_ICONS[event.kind]}
          title={titleOf(event)}
          detail={detailOf(event)}
          figure={event.amountKey && amount(event.source, event.amountKey)}
          onPress={openerOf(event)}
        />
      ))}
    </SectionCard>
  );
};

PieceHistory.propTypes = {
  piece: PropTypes.object.isRequired,
  actions: PropTypes.object.isRequired,
};

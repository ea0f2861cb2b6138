import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../../hooks';
import { formatDate } from '../../../localization';
import { historyOf } from '../../../records';
import { foldText, joinParts } from '../../../utilities';
import { SectionCard, TimelineRow } from '../../../widgets';
import { ROUTES } from '../../routes';

const ICONS = {
  bought: 'shopping-outline',
  received: 'gift-outline',
  appraised: 'certificate-outline',
  sold: 'cash',
  given: 'hand-heart-outline',
  lost: 'alert-outline',
};

export const PieceHistory = ({ piece }) => {
  const { t } = useTranslation('piece');
  const navigation = useNavigation();
  const money = useMoney();
  const events = historyOf(piece);
  if (events.length === 0) return null;

  const openPerson = who => navigation.push(ROUTES.person, { personKey: foldText(who) });
  return (
    <SectionCard title={t('story.title')}>
      {events.map(({ id, kind, date, who, amount, note }) => (
        <TimelineRow
          key={id}
          icon={ICONS[kind]}
          title={t(`story.${kind}${who ? 'With' : ''}`, { who })}
          detail={joinParts(
            date && formatDate(date),
            kind === 'lost' && note ? t('story.reference', { note }) : note
          )}
          figure={money(amount)}
          onPress={who && ['received', 'given'].includes(kind) ? () => openPerson(who) : undefined}
        />
      ))}
    </SectionCard>
  );
};

PieceHistory.propTypes = { piece: PropTypes.object.isRequired };

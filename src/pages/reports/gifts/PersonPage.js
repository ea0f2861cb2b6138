import { useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useShare } from '../../../hooks';
import { formatDate } from '../../../localization';
import { GIFT_SIDES, selectPeople, selectWear } from '../../../selectors';
import {
  ActionButton,
  AppText,
  ButtonRow,
  EmptyState,
  GroupHeading,
  IconAction,
  RowList,
} from '../../../widgets';
import { Page } from '../../shared';
import { GiftRow } from './GiftRow';
import { giftsAsText } from './giftText';
import { sectionRows } from './sectionRows';
import { usePersonRenaming } from './usePersonRenaming';

const PersonDetail = ({ person }) => {
  const { t } = useTranslation('gifts');
  const share = useShare();
  const { rename, merge } = usePersonRenaming(person);
  const received = useSelector(GIFT_SIDES.received);
  const given = useSelector(GIFT_SIDES.given);
  const wear = useSelector(selectWear);

  const sections = useMemo(
    () =>
      Object.entries({ received, given })
        .map(([side, all]) => ({
          key: side,
          heading: t(`sides.${side}`),
          gifts: all.filter(gift => gift.personKey === person.key),
        }))
        .filter(({ gifts }) => gifts.length > 0),
    [received, given, person.key, t]
  );
  const rows = useMemo(() => sectionRows(sections), [sections]);

  const renderRow = ({ item, index }) => {
    if (item.kind === 'heading') {
      const { heading, gifts } = item.section;
      return <GroupHeading title={heading} detail={t('count', { count: gifts.length })} />;
    }
    const lastWorn = wear.get(item.piece.id)?.lastWorn;
    const worn = lastWorn ? t('looks:wear.last', { date: formatDate(lastWorn) }) : t('notWorn');
    return (
      <GiftRow gift={item} grouping="person" index={index + 1}>
        {item.side === 'received' && (!!lastWorn || item.isOwned) && (
          <AppText variant="small" tone={lastWorn ? 'accent' : 'quiet'}>
            {worn}
          </AppText>
        )}
      </GiftRow>
    );
  };
  const onShare = () => share({ message: giftsAsText(person.name, sections, 'person') });

  return (
    <Page
      title={t('reports:views.gifts')}
      actions={
        <IconAction icon="share-variant-outline" label={t('common:share')} onPress={onShare} />
      }
    >
      <RowList
        controls={
          <>
            <AppText
              role="heading"
              aria-level={2}
              variant={person.name.length > 30 ? 'figure' : 'display'}
            >
              {person.name}
            </AppText>
            <ButtonRow>
              <ActionButton title={t('common:rename')} onPress={rename} />
              {merge && <ActionButton title={t('common:merge')} onPress={merge} />}
            </ButtonRow>
          </>
        }
        rows={rows}
        renderRow={renderRow}
      />
    </Page>
  );
};

PersonDetail.propTypes = { person: PropTypes.object.isRequired };

/** What came from one person and what went to them. After an undone rename, `formerKey` is them. */
export const PersonPage = () => {
  const { t } = useTranslation('gifts');
  const { personKey, formerKey } = useRoute().params;
  const people = useSelector(selectPeople);
  const person = people.get(formerKey) ?? people.get(personKey);
  if (person) return <PersonDetail person={person} />;
  return (
    <Page title={t('reports:views.gifts')}>
      <EmptyState icon="gift-outline" title={t('nobody')} />
    </Page>
  );
};

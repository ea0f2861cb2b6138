import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../globalStyles';
import { useEditGuard } from '../../hooks';
import { countGifts } from '../../records';
import { selectPerson, selectPersonSections } from '../../selectors';
import {
  ActionButton,
  ButtonRow,
  EmptyState,
  GroupHeading,
  IconAction,
  MenuRow,
  RowList,
  SectionCard,
  useDialogs,
} from '../../widgets';
import { LastWornWith } from '../looks';
import { ROUTES } from '../routes';
import { Page } from '../shared';
import { StoryCard } from './StoryCard';
import { useAlbumActions } from './useAlbumActions';
import { usePersonEditing } from './usePersonEditing';

const rowsOf = (sections, firstSide) => [
  ...[...sections]
    .sort((a, b) => (b.key === firstSide) - (a.key === firstSide))
    .flatMap(section => [{ kind: 'heading', id: section.key, section }, ...section.gifts]),
  { kind: 'more', id: 'more' },
];

const PersonDetail = ({ person, side }) => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const guard = useEditGuard();
  const personKey = person.key;
  const { rename, merge, split, likelyNames } = usePersonEditing(person);
  const { show, makeKeepsake, shareText } = useAlbumActions({ personKey });
  const sections = useSelector(state => selectPersonSections(state, personKey));
  const rows = useMemo(() => rowsOf(sections, side), [sections, side]);
  const hasAlbum = sections.some(({ key }) => key !== 'meant');
  const isGiver = sections.some(({ key }) => key === 'received');
  const meantIds = sections.find(({ key }) => key === 'meant')?.gifts.map(gift => gift.piece.id);

  const openMenu = () =>
    menu(person.name, [
      meantIds && {
        label: t('menu.giveNow', { count: meantIds.length }),
        icon: 'gift-outline',
        onPress: guard(() =>
          navigation.navigate(ROUTES.statusForm, { ids: meantIds, status: 'given' })
        ),
      },
      { label: t('common:rename'), icon: 'pencil-outline', onPress: rename },
      { label: t('common:merge'), icon: 'call-merge', onPress: merge },
      { label: t('people.split'), icon: 'call-split', onPress: split },
    ]);

  const renderRow = ({ item }) => {
    if (item.kind === 'heading') {
      return <GroupHeading title={item.section.heading} detail={countGifts(item.section.gifts)} />;
    }
    if (item.kind !== 'more') return <StoryCard gift={item} personKey={personKey} />;
    return (
      <View style={styles.more}>
        <LastWornWith personKey={personKey} />
        {sections.length === 0 && <EmptyState icon="gift-outline" title={t('nobody')} />}
      </View>
    );
  };

  return (
    <Page
      title={person.name}
      actions={
        <>
          {hasAlbum && (
            <IconAction
              icon="share-variant-outline"
              label={t('common:share')}
              onPress={shareText}
            />
          )}
          <IconAction icon="dots-vertical" label={t('common:moreActions')} onPress={openMenu} />
        </>
      }
    >
      <RowList
        controls={
          hasAlbum && (
            <>
              <ButtonRow>
                <ActionButton variant="filled" icon="play" title={t('show.title')} onPress={show} />
                <ActionButton title={t('keepsake:make.album')} onPress={makeKeepsake} />
              </ButtonRow>
              {isGiver && likelyNames && (
                <SectionCard>
                  <MenuRow
                    icon="account-multiple-outline"
                    title={t('people.splitOffer', { count: likelyNames.length })}
                    detail={t('people.splitOfferHint')}
                    endIcon="chevron-right"
                    onPress={split}
                  />
                </SectionCard>
              )}
            </>
          )
        }
        rows={rows}
        renderRow={renderRow}
      />
    </Page>
  );
};

PersonDetail.propTypes = { person: PropTypes.object.isRequired, side: PropTypes.string };

/**
 * One person's pieces and stories, starting with the `side` of the report that the user came from.
 * `formerKey` is the person's key before a rename, which finds them again if the rename is undone.
 */
export const PersonPage = () => {
  const { t } = useTranslation('gifts');
  const { personKey, formerKey, side } = useRoute().params;
  const person = useSelector(
    state => (formerKey && selectPerson(state, formerKey)) ?? selectPerson(state, personKey)
  );
  if (person) return <PersonDetail person={person} side={side} />;
  return (
    <Page title={t('reports:views.gifts')}>
      <EmptyState icon="gift-outline" title={t('nobody')} />
    </Page>
  );
};

const styles = StyleSheet.create({
  more: { paddingHorizontal: SPACE.large, paddingTop: SPACE.medium },
});

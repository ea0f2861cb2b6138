import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../globalStyles';
import { useEditGuard } from '../../hooks';
import { countGifts } from '../../records';
import { selectPerson, selectPersonSections } from '../../selectors';
import {
  ActionButton,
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

const isShowable = section => section.key !== 'meant';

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
  const { rename, merge, split, canSplit, likelyNames } = usePersonEditing(person);
  const { showSlides, makeKeepsake, shareText } = useAlbumActions();
  // Whoever is handed the slideshow closes it onto this page, which then hides what is private.
  const [isPrivateFolded, setIsPrivateFolded] = useState(false);
  const sections = useSelector(state => selectPersonSections(state, personKey));
  const rows = useMemo(
    () => rowsOf(isPrivateFolded ? sections.filter(isShowable) : sections, side),
    [sections, side, isPrivateFolded]
  );
  const hasPrivate = sections.some(
    section =>
      !isShowable(section) ||
      (section.key === 'given' && section.gifts.some(gift => gift.piece.givenNote))
  );
  const hasAlbum = sections.some(isShowable);
  const isGiver = sections.some(({ key }) => key === 'received');
  const meantIds = sections.find(({ key }) => key === 'meant')?.gifts.map(gift => gift.piece.id);

  const openMenu = () =>
    menu(person.name, [
      meantIds &&
        !isPrivateFolded && {
          label: t('menu.giveNow', { count: meantIds.length }),
          icon: 'hand-heart-outline',
          onPress: guard(() =>
            navigation.navigate(ROUTES.statusForm, { ids: meantIds, status: 'given' })
          ),
        },
      { label: t('common:rename'), icon: 'pencil-outline', onPress: rename },
      { label: t('common:merge'), icon: 'call-merge', onPress: merge },
      canSplit() && { label: t('people.split'), icon: 'call-split', onPress: split },
    ]);

  const renderHeading = section => (
    <GroupHeading
      title={section.heading}
      subtitle={countGifts(section.gifts)}
      action={
        isShowable(section) && (
          <ActionButton
            variant="plain"
            title={t('show.title')}
            label={t('show.ofSection', { heading: section.heading })}
            onPress={() => {
              setIsPrivateFolded(true);
              showSlides({ personKey, side: section.key });
            }}
          />
        )
      }
    />
  );

  const renderRow = ({ item }) => {
    if (item.kind === 'heading') return renderHeading(item.section);
    if (item.kind !== 'more') {
      return <StoryCard gift={item} personKey={personKey} showsMessage={!isPrivateFolded} />;
    }
    return (
      <View style={styles.more}>
        {isPrivateFolded && hasPrivate && (
          <ActionButton
            variant="plain"
            title={t('showPrivate')}
            onPress={() => setIsPrivateFolded(false)}
          />
        )}
        <LastWornWith personKey={personKey} />
        {sections.length === 0 && <EmptyState icon="gift-outline" title={t('nobody')} />}
      </View>
    );
  };

  return (
    <Page
      title={person.name}
      footer={
        hasAlbum && (
          <ActionButton
            title={t('keepsake:make.album')}
            onPress={() => makeKeepsake({ personKey })}
          />
        )
      }
      actions={
        <>
          {hasAlbum && (
            <IconAction
              icon="share-variant-outline"
              label={t('common:share')}
              onPress={() => shareText({ personKey })}
            />
          )}
          <IconAction icon="dots-vertical" label={t('common:moreActions')} onPress={openMenu} />
        </>
      }
    >
      <RowList
        controls={
          isGiver &&
          likelyNames && (
            <SectionCard>
              <MenuRow
                icon="account-multiple-outline"
                title={t('people.splitOffer', { count: likelyNames.length })}
                detail={t('people.splitOfferHint')}
                endIcon="chevron-right"
                onPress={split}
              />
            </SectionCard>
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

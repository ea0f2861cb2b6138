import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { LocationCheckActions } from '../../actions';
import { SPACE, themedStyles } from '../../globalStyles';
import { useEditGuard, useTask } from '../../hooks';
import { formatDate } from '../../localization';
import { notSeenDateOf } from '../../records';
import { selectLastChecked } from '../../selectors';
import { ActionButton, AppText, ButtonRow, EmptyState, RowList } from '../../widgets';
import { ROUTES } from '../routes';
import { Page, PieceRow, useSetLabel } from '../shared';

/** What a finished check did not find. A piece leaves the list once it is found, moved or lost. */
export const NotSeenPage = ({ locationId, name, expected, check }) => {
  const { t } = useTranslation('locationCheck');
  const styles = useStyles();
  const navigation = useNavigation();
  const { run } = useTask();
  const guard = useEditGuard();
  const setLabel = useSetLabel();
  const lastChecked = useSelector(state => selectLastChecked(state, locationId));
  const pieces = useMemo(() => {
    // A check that version 2.0.0 finished has only its own list, and no date on the pieces.
    const ids = new Set(check?.notSeenIds?.filter(id => !check.ticks[id]));
    const isMissing = piece =>
      notSeenDateOf(piece) || (ids.has(piece.id) && !(piece.lastSeenDate >= lastChecked));
    return expected.map(({ piece }) => piece).filter(isMissing);
  }, [expected, check, lastChecked]);
  const isAllAccountedFor = pieces.length === 0;

  const isJustFinished = !!check?.notSeenIds;

  // A finished check is kept while pieces are missing. Once none is, leaving the page ends it.
  useEffect(() => {
    if (!isJustFinished || !isAllAccountedFor) return undefined;
    return navigation.addListener('beforeRemove', () => {
      run(LocationCheckActions.forget(locationId), { mayOverlap: true });
    });
  }, [isJustFinished, isAllAccountedFor, navigation, run, locationId]);

  const done = async () => {
    navigation.goBack();
    if (isJustFinished) await run(LocationCheckActions.forget(locationId));
  };
  const markLost = guard(some =>
    navigation.navigate(ROUTES.statusForm, { ids: some.map(({ id }) => id), status: 'lost' })
  );

  const renderRow = ({ item: piece }) => {
    const button = (key, onPress) => (
      <ActionButton
        variant="plain"
        title={t(key)}
        label={t(`${key}Named`, { name: piece.name })}
        onPress={onPress}
      />
    );
    return (
      <View>
        <PieceRow
          piece={piece}
          subtitle={
            piece.lastSeenDate
              ? t('lastSeen', { date: formatDate(piece.lastSeenDate) })
              : piece.designer
          }
        />
        <View style={styles.buttons}>
          {button(
            'found',
            guard(() => run(LocationCheckActions.markFound(piece.id)))
          )}
          {button('move', () => setLabel([piece], 'location'))}
          {button('markLost', () => markLost([piece]))}
        </View>
      </View>
    );
  };

  const checked = lastChecked && t('checked', { date: formatDate(lastChecked) });
  return (
    <Page
      title={t('title', { name })}
      footer={
        <ButtonRow>
          {isJustFinished && (
            <ActionButton
              title={t('keepChecking')}
              onPress={() => run(LocationCheckActions.reopen(locationId))}
            />
          )}
          <ActionButton variant="filled" title={t('common:done')} onPress={done} />
        </ButtonRow>
      }
    >
      <RowList
        controls={
          !isAllAccountedFor && (
            <>
              <View>
                <AppText role="heading" aria-level={2} variant="heading">
                  {t('notSeen', { count: pieces.length })}
                </AppText>
                <AppText variant="small" tone="quiet">
                  {checked}
                </AppText>
              </View>
              {pieces.length > 1 && (
                <ButtonRow>
                  <ActionButton title={t('moveAll')} onPress={() => setLabel(pieces, 'location')} />
                  <ActionButton title={t('markAllLost')} onPress={() => markLost(pieces)} />
                </ButtonRow>
              )}
            </>
          )
        }
        rows={pieces}
        renderRow={renderRow}
        empty={<EmptyState icon="check-circle-outline" title={t('allSeen')} message={checked} />}
      />
    </Page>
  );
};

NotSeenPage.propTypes = {
  locationId: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  expected: PropTypes.array.isRequired,
  check: PropTypes.object,
};

const useStyles = themedStyles(colors => ({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACE.medium,
    paddingHorizontal: SPACE.medium,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));

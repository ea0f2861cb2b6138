import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../globalStyles';
import { isForeignOnly } from '../../records';
import { selectCurrency } from '../../selectors';
import { groupInto } from '../../utilities';
import { AppText, Glyph, useAnnouncement } from '../../widgets';
import { listPlaces } from './excerpts';

/** The sentence for rows of each kind that are left out. Changed rows have a card of their own. */
const REMARK_BY_KIND = {
  known: 'known',
  copy: 'known',
  nameless: 'nameless',
  wish: 'wish',
  new: 'unticked',
  deleted: 'deleted',
  unsure: 'unsure',
  title: 'summary',
  total: 'summary',
  section: 'summary',
};

const countForeign = pieces =>
  pieces.reduce(
    (count, piece) =>
      count +
      isForeignOnly(piece, 'purchasePrice') +
      isForeignOnly(piece, 'soldAmount') +
      (!!piece.appraisals && isForeignOnly(piece.appraisals[0], 'appraisedValue')),
    0
  );

const remarksOn = (plan, ownCurrency, t) => {
  const { rows, pieces, tables, currency } = plan;
  const skipped = groupInto(
    rows.filter(row => !plan.isTaken(row)),
    row => REMARK_BY_KIND[row.kind]
  );
  const isAllKnown =
    skipped.has('known') &&
    plan.sheetsLeftOut.length === 0 &&
    !rows.some(({ kind }) => ['new', 'changed', 'unsure', 'deleted'].includes(kind));
  const onRows = remark =>
    skipped.has(remark) &&
    t(`remarks.${remark}`, listPlaces(skipped.get(remark).map(({ place }) => place)));
  const onCount = (remark, count) => count > 0 && t(`remarks.${remark}`, { count, currency });

  return [
    tables.length === 0 && t('remarks.noSheet'),
    isAllKnown && pieces.length === 0 ? t('remarks.allKnown') : onRows('known'),
    ...['unsure', 'deleted', 'nameless', 'summary', 'wish', 'unticked'].map(onRows),
    ...tables
      .filter(({ headingRow, hasKnownHeading }) => headingRow && !hasKnownHeading)
      .slice(0, 1)
      .map(({ headingRow }) => t('remarks.headingRow', { row: headingRow })),
    pieces.length > 0 &&
      currency !== ownCurrency &&
      t('remarks.newCurrency', { from: ownCurrency, to: currency }),
    onCount('foreign', countForeign(pieces)),
    tables.every(({ hasNameColumn }) => hasNameColumn) &&
      onCount('picturesOffRows', plan.picturesOffRows),
  ].filter(Boolean);
};

/** A remark for whatever will not simply be imported. */
export const ImportRemarks = ({ plan }) => {
  const { t } = useTranslation('csv');
  const currency = useSelector(selectCurrency);
  const remarks = useMemo(() => remarksOn(plan, currency, t), [plan, currency, t]);
  const lacksNames = plan.tables.some(({ hasNameColumn }) => !hasNameColumn);
  useAnnouncement(lacksNames && t('remarks.noNameColumn'));

  return (
    <>
      {lacksNames && (
        <View role="alert" style={styles.remark}>
          <Glyph name="alert-circle-outline" size={20} tone="bad" />
          <AppText tone="bad" style={styles.words}>
            {t('remarks.noNameColumn')}
          </AppText>
        </View>
      )}
      {remarks.map(remark => (
        <View key={remark} style={styles.remark}>
          <Glyph name="information-outline" size={20} tone="quiet" />
          <AppText style={styles.words}>{remark}</AppText>
        </View>
      ))}
    </>
  );
};

ImportRemarks.propTypes = { plan: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.medium },
  words: { flex: 1 },
});

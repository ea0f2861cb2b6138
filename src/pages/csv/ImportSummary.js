import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../globalStyles';
import { formatMoney, formatNumber } from '../../localization';
import { selectCurrency } from '../../selectors';
import { totalOf } from '../../utilities';
import { AppText, FigureStrip, Glyph } from '../../widgets';

const ROWS_NAMED = 12;

const listRows = rows => ({
  count: rows.length,
  rows: rows.slice(0, ROWS_NAMED).join(', ') + (rows.length > ROWS_NAMED ? '…' : ''),
});

/** The headline figures, and a remark for whatever will not simply be imported. */
export const ImportSummary = ({ sheet, plan }) => {
  const { t } = useTranslation('csv');
  const currency = useSelector(selectCurrency);
  const { pieces, problems, knownRows, namelessRows, hasNameColumn } = plan;
  const paid = useMemo(() => totalOf(pieces, piece => piece.purchasePrice), [pieces]);
  const isAllKnown = pieces.length === 0 && knownRows.length > 0;
  const otherCurrency = useMemo(
    () => problems.find(({ problem }) => problem === 'otherCurrency'),
    [problems]
  );

  const remarks = [
    isAllKnown && t('remarks.allKnown'),
    !isAllKnown && knownRows.length > 0 && t('remarks.known', listRows(knownRows)),
    namelessRows.length > 0 && t('remarks.nameless', listRows(namelessRows)),
    sheet.otherRows.length > 0 && t('remarks.otherRows', listRows(sheet.otherRows)),
    sheet.headingRow &&
      !sheet.hasKnownHeading &&
      t('remarks.headingRow', { row: sheet.headingRow }),
    pieces.length > 0 &&
      plan.currency !== currency &&
      t('remarks.newCurrency', { from: currency, to: plan.currency }),
    otherCurrency && t('remarks.otherCurrency', { currency: plan.currency }),
  ].filter(Boolean);

  return (
    <>
      <AppText tone="quiet">{sheet.fileName}</AppText>
      {pieces.length > 0 && (
        <FigureStrip
          figures={[
            {
              label: t('figures.pieces', { count: pieces.length }),
              value: formatNumber(pieces.length),
            },
            paid.unknown < pieces.length && {
              label: t('figures.paid'),
              value: formatMoney(paid.total, plan.currency),
            },
            {
              label: t('figures.problems', { count: problems.length }),
              value: formatNumber(problems.length),
              tone: problems.length > 0 ? 'bad' : undefined,
            },
          ]}
        />
      )}
      {!hasNameColumn && (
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

ImportSummary.propTypes = { sheet: PropTypes.object.isRequired, plan: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.medium },
  words: { flex: 1 },
});

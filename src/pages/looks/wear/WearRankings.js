import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useMoney } from '../../../hooks';
import { formatDate } from '../../../localization';
import { selectWearCounts, WEAR_RANKINGS } from '../../../selectors';
import { joinParts } from '../../../utilities';
import {
  ActionButton,
  AppText,
  ChipChoice,
  EmptyState,
  GroupHeading,
  RowList,
} from '../../../widgets';
import { PieceRow, useViewState } from '../../shared';

const QUESTIONS = ['mostWorn', 'neverWorn', 'resting', 'costPerWear'];

export const WearRankings = () => {
  const { t } = useTranslation('looks');
  const money = useMoney();
  const [question, setQuestion] = useViewState('ranking', 'mostWorn');
  const [isWorstFirst, setIsWorstFirst] = useViewState('isWorstFirst', false);
  const costRanking = isWorstFirst ? 'worstValue' : 'bestValue';
  const ranking = question === 'costPerWear' ? costRanking : question;
  const rows = useSelector(WEAR_RANKINGS[ranking]);
  const { owned, worn } = useSelector(selectWearCounts);

  const describe = ({ wear, amount, currency, paid, isAppraised }) => {
    if (!wear) {
      const caption = t(isAppraised ? 'wear.appraisedCaption' : 'wear.paidCaption');
      return amount !== undefined && { figure: money(amount, { currency }), caption };
    }
    const daysWorn = t('wear.days', { count: wear.days });
    if (question !== 'costPerWear') {
      return { subtitle: joinParts(daysWorn, t('wear.last', { date: formatDate(wear.lastWorn) })) };
    }
    return {
      subtitle: joinParts(t('wear.paid', { amount: money(paid, { currency }) }), daysWorn),
      figure: money(amount, { currency, isComputed: true }),
      caption: t('wear.perWear'),
    };
  };
  const renderRow = ({ item, index }) =>
    item.kind === 'heading' ? (
      <GroupHeading title={t(`wear.headings.${item.id}`)} />
    ) : (
      <PieceRow piece={item.piece} index={index} {...describe(item)} />
    );

  return (
    <RowList
      controls={
        <View>
          <ChipChoice
            label={t('views.wear')}
            options={QUESTIONS.map(value => ({ value, label: t(`wear.${value}.title`) }))}
            value={question}
            onChange={setQuestion}
          />
          <View style={styles.scope}>
            {owned > 0 && (
              <AppText variant="small" tone="quiet" style={styles.count}>
                {t('wear.scope', { worn, count: owned })}
              </AppText>
            )}
            {question === 'costPerWear' && rows.length > 1 && (
              <ActionButton
                isFlush
                variant="plain"
                icon="swap-vertical"
                title={t(isWorstFirst ? 'wear.worstFirst' : 'wear.bestFirst')}
                accessibilityHint={t('wear.reverse')}
                onPress={() => setIsWorstFirst(!isWorstFirst)}
              />
            )}
          </View>
        </View>
      }
      rows={rows}
      resetKey={ranking}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="chart-timeline-variant"
          title={t('wear.empty')}
          message={t(`wear.${question}.empty`)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  scope: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  count: { flexGrow: 1, flexBasis: '50%', paddingVertical: 6 },
});

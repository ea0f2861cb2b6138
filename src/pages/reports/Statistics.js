import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { selectStatistics } from '../../selectors';
import { AppText, EqualCells, ScrollBody, SectionCard, Touchable } from '../../widgets';
import { ROUTES } from '../routes';
import { leftOutNote } from './reportText';

/** The gaps that lead to a list of the pieces to fill in. */
const FILTERS_BY_GAP = {
  noPrice: { traits: ['noPrice'] },
  noAppraisal: { traits: ['noAppraisal'], status: 'owned' },
};

/** Counts share a line. An amount has its own, for its digits and what it leaves out. */
const LINES = [
  ['owned', 'sold'],
  ['spent'],
  ['appraised'],
  ['received'],
  ['looks', 'travel', 'wishes'],
];
const LEAST_CARD_WIDTH = 100;

export const Statistics = () => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const money = useMoney();
  const { gaps, ...figures } = useSelector(selectStatistics);

  const renderGap = ([gap, count]) => {
    if (count === 0) return null;
    const filters = FILTERS_BY_GAP[gap];
    return filters ? (
      <Touchable
        key={gap}
        style={styles.link}
        onPress={() => navigation.navigate(ROUTES.pieceList, { filters })}
      >
        <AppText variant="small" tone="accent">
          {t(`statistics.${gap}`, { count })}
        </AppText>
      </Touchable>
    ) : (
      <AppText key={gap} variant="small" tone="quiet">
        {leftOutNote({ [gap]: count })}
      </AppText>
    );
  };

  const renderCard = key => {
    const label = t(`statistics.${key}`);
    const value = gaps[key] ? money(figures[key]) : formatNumber(figures[key]);
    return (
      <SectionCard key={key} isPadded title={label}>
        <View>
          <View accessible role="group" aria-label={`${label}: ${value}`}>
            <AppText variant="title">{value}</AppText>
          </View>
          {Object.entries(gaps[key] ?? {}).map(renderGap)}
        </View>
      </SectionCard>
    );
  };

  return (
    <ScrollBody>
      {LINES.map(keys => (
        <EqualCells key={keys[0]} least={LEAST_CARD_WIDTH}>
          {keys.map(renderCard)}
        </EqualCells>
      ))}
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACE.medium },
});

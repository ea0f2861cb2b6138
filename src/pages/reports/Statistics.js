import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { selectStatistics } from '../../selectors';
import { AppText, EqualColumns, ScrollBody, SectionCard, Touchable } from '../../widgets';
import { ROUTES } from '../routes';
import { leftOutNote } from './reportText';

/** For each kind of missing figure, the filters that list the pieces which lack it. */
const FILTERS_BY_GAP = {
  noPrice: { traits: ['noPrice'] },
  noAppraisal: { traits: ['noAppraisal'], status: 'owned' },
};

/** The cards on each line. An amount has a line of its own, for its digits and its note. */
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
        <EqualColumns key={keys[0]} minWidth={LEAST_CARD_WIDTH}>
          {keys.map(renderCard)}
        </EqualColumns>
      ))}
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACE.medium },
});

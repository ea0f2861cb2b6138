import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { selectStatistics } from '../../selectors';
import { AppText, ScrollBody, SectionCard, Touchable } from '../../widgets';
import { ROUTES } from '../routes';
import { leftOutNote } from './reportText';

/** The gaps that lead to a list of the pieces to fill in. */
const FILTERS_BY_GAP = {
  noPrice: { traits: ['noPrice'] },
  noAppraisal: { traits: ['noAppraisal'], status: 'owned' },
};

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

  return (
    <ScrollBody>
      <View style={styles.cards}>
        {Object.entries(figures).map(([key, number]) => {
          const label = t(`statistics.${key}`);
          const value = gaps[key] ? money(number) : formatNumber(number);
          return (
            <View key={key} style={styles.card}>
              <SectionCard isPadded title={label}>
                <View>
                  <View accessible role="group" aria-label={`${label}: ${value}`}>
                    <AppText variant="title">{value}</AppText>
                  </View>
                  {Object.entries(gaps[key] ?? {}).map(renderGap)}
                </View>
              </SectionCard>
            </View>
          );
        })}
      </View>
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.small },
  card: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: SPACE.small },
  link: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACE.medium },
});

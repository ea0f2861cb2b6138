import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../globalStyles';
import { useMoney } from '../../hooks';
import { formatNumber } from '../../localization';
import { selectStatistics } from '../../selectors';
import { AppText, ScrollBody, SectionCard } from '../../widgets';

const AMOUNTS = ['spent', 'appraised', 'received'];

export const Statistics = () => {
  const { t } = useTranslation('reports');
  const money = useMoney();
  const statistics = useSelector(selectStatistics);
  return (
    <ScrollBody>
      <View style={styles.cards}>
        {Object.entries(statistics).map(([key, number]) => {
          const label = t(`statistics.${key}`);
          const value = AMOUNTS.includes(key) ? money(number) : formatNumber(number);
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={styles.card}
            >
              <SectionCard isPadded title={label}>
                <AppText variant="title">{value}</AppText>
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
});

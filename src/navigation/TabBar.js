import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TAB_BAR_HEIGHT, themedStyles } from '../globalStyles';
import { AppText, Glyph, Touchable } from '../widgets';
import { TABS } from './routeTable';

export const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, title, icon }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'quiet';
        const onPress = () => {
          // A list listens for this event to scroll to its top.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index].key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(title)}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
          >
            <Glyph name={icon} tone={tone} />
            <AppText tone={tone} lines={1} allowFontScaling={false} style={styles.title}>
              {t(title)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

TabBar.propTypes = {
  state: PropTypes.object.isRequired,
  navigation: PropTypes.object.isRequired,
  insets: PropTypes.object.isRequired,
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // As in the system's own tab bars, five titles cannot grow with the text size.
  title: { fontSize: 13, lineHeight: 18 },
}));

import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { COLUMN_WIDTH, NO_OUTLINE, SPACE, VIEWER_COLORS } from '../../../globalStyles';
import { selectAlbum } from '../../../selectors';
import { IconAction, LiveText, useKeyboardFocus } from '../../../widgets';
import { ShowSlide } from './ShowSlide';

/** An album as full-screen pages to swipe through. The buttons and arrow keys turn them too. */
export const ShowPage = () => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { source } = useRoute().params;
  const { gifts } = useSelector(state => selectAlbum(state, source));
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const [layout, setLayout] = useState();
  const [reached, setReached] = useState(0);
  const list = useRef();
  const page = useKeyboardFocus();

  const width = layout?.width || Math.min(screen.width, COLUMN_WIDTH);
  const height = layout?.height || screen.height;
  const total = gifts.length;
  // A sync can take pieces away while they are shown.
  const index = Math.min(reached, total - 1);

  const turnBy = step => {
    if (!gifts[index + step]) return;
    setReached(index + step);
    list.current.scrollToIndex({ index: index + step, animated: false });
  };
  const onScroll = ({ nativeEvent }) =>
    setReached(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)));
  const keys = {
    Escape: navigation.goBack,
    ArrowLeft: () => turnBy(-1),
    ArrowRight: () => turnBy(1),
  };
  const onKeyDown = event => {
    if (!keys[event.key]) return;
    event.preventDefault();
    keys[event.key]();
  };
  const turnButton = (step, icon, label) => (
    <IconAction
      isRepeatable
      {...{ icon, label }}
      color={VIEWER_COLORS.text}
      isDisabled={!gifts[index + step]}
      onPress={() => turnBy(step)}
    />
  );

  return (
    <View
      ref={page}
      tabIndex={-1}
      onKeyDown={onKeyDown}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <View style={styles.close}>
          <IconAction
            icon="close"
            label={t('common:close')}
            color={VIEWER_COLORS.text}
            onPress={navigation.goBack}
          />
        </View>
        {turnButton(-1, 'chevron-left', t('show.previous'))}
        <LiveText isCentered style={styles.position}>
          {total > 0 ? t('show.position', { number: index + 1, total }) : t('show.empty')}
        </LiveText>
        {turnButton(1, 'chevron-right', t('show.next'))}
      </View>
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={gifts}
        renderItem={({ item, index: at }) => (
          <ShowSlide gift={item} {...{ width, height }} isCurrent={at === index} />
        )}
        getItemLayout={(data, at) => ({ index: at, length: width, offset: width * at })}
        // Each page holds a whole photo, so only its neighbours are kept drawn.
        initialNumToRender={2}
        windowSize={3}
        scrollEventThrottle={32}
        onScroll={onScroll}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
        style={styles.slides}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { ...NO_OUTLINE, flex: 1, backgroundColor: VIEWER_COLORS.ground },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.medium,
  },
  close: { flex: 1 },
  position: { color: VIEWER_COLORS.text },
  slides: { flex: 1 },
});

import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlashMessageManager, hideMessage } from 'react-native-flash-message';
import { useSelector } from 'react-redux';

import { COLUMN_WIDTH, VIEWER_COLORS } from '../../globalStyles';
import { selectAlbum } from '../../selectors';
import { LiveText } from '../../widgets';
import { ViewerAction, ViewerFrame } from '../shared';
import { Slide } from './Slide';

/** A notice could tell the viewer something private, and its Undo would change the collection. */
const useWithoutNotices = () =>
  useEffect(() => {
    hideMessage();
    FlashMessageManager.setDisabled(true);
    return () => FlashMessageManager.setDisabled(false);
  }, []);

/** An album as full-screen pages to swipe through. The buttons and arrow keys turn them too. */
export const SlideshowPage = () => {
  const { t } = useTranslation('gifts');
  const { source } = useRoute().params;
  const { gifts } = useSelector(state => selectAlbum(state, source));
  const screen = useWindowDimensions();
  const [layout, setLayout] = useState();
  const [reached, setReached] = useState(0);
  const list = useRef();
  useWithoutNotices();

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
  const onScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    // When the phone turns, the list reports its old offset in its new width before it is laid out.
    const isResized = Math.abs(layoutMeasurement.width - width) > 1;
    if (!isResized) setReached(Math.max(0, Math.round(contentOffset.x / width)));
  };
  const turnButton = (step, icon, label) => (
    <ViewerAction
      {...{ icon, label }}
      isDisabled={!gifts[index + step]}
      onPress={() => turnBy(step)}
    />
  );

  const header = (
    <>
      <View style={styles.rest} />
      {turnButton(-1, 'chevron-left', t('show.previous'))}
      <LiveText isCentered style={styles.position}>
        {total > 0 ? t('show.position', { number: index + 1, total }) : t('show.empty')}
      </LiveText>
      {turnButton(1, 'chevron-right', t('show.next'))}
    </>
  );

  return (
    <ViewerFrame header={header} onStep={turnBy}>
      <View
        testID="slides"
        style={styles.rest}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      >
        <FlatList
          // A new width gets a new list, which opens on the page that was in sight.
          key={width}
          initialScrollIndex={Math.max(0, index)}
          ref={list}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={gifts}
          renderItem={({ item, index: at }) => (
            <Slide gift={item} {...{ width, height }} isCurrent={at === index} />
          )}
          getItemLayout={(data, at) => ({ index: at, length: width, offset: width * at })}
          // Each page holds a whole photo, so only its neighbours are kept drawn.
          initialNumToRender={2}
          windowSize={3}
          scrollEventThrottle={32}
          onScroll={onScroll}
          style={styles.rest}
        />
      </View>
    </ViewerFrame>
  );
};

const styles = StyleSheet.create({
  rest: { flex: 1 },
  position: { color: VIEWER_COLORS.text },
});

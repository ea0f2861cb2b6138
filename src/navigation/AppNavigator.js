import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useStore } from 'react-redux';

import { ROUTES, SyncIndicator, TabHeaderContext } from '../pages';
import { selectDraft, selectHasUnseenDamage } from '../selectors';
import { PausedWhenHidden } from './PausedWhenHidden';
import { STACKED_PAGES, TABS } from './routeTable';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

// On the web a detached screen is `display: none`, where a list measures its rows as 0 and mounts all.
const CAN_DETACH = Platform.OS !== 'web';
const SYNC_INDICATOR = <SyncIndicator />;
const NO_TITLE_CHANGES = { enabled: false };
// The swipe-back gesture would conflict with dragging a photo or a slide.
const OPTIONS_BY_ROUTE = {
  [ROUTES.photoViewer]: { gestureEnabled: false },
  [ROUTES.slideshow]: { gestureEnabled: false },
};

const screenLayout = ({ children }) => <PausedWhenHidden>{children}</PausedWhenHidden>;
const tabBar = props => <TabBar {...props} />;

const Home = () => (
  <TabHeaderContext value={SYNC_INDICATOR}>
    <Tabs.Navigator
      detachInactiveScreens={CAN_DETACH}
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, page }) => (
        <Tabs.Screen key={name} name={name} component={page} />
      ))}
    </Tabs.Navigator>
  </TabHeaderContext>
);

const routeOfDraft = ({ route, ...draft }) => ({
  name: route.name,
  params: { ...route.params, draft },
});

/** A form that was open when the app was ended opens again over its own tab, and under any new report of damage. */
const openingStateOf = state => {
  const draft = selectDraft(state);
  const pages = [
    ...(draft ? [routeOfDraft(draft)] : []),
    ...(selectHasUnseenDamage(state) ? [{ name: ROUTES.damage }] : []),
  ];
  const tab = draft?.route.tab;
  const home = { name: ROUTES.home, ...(tab && { state: { routes: [{ name: tab }] } }) };
  return pages.length > 0 ? { routes: [home, ...pages] } : undefined;
};

export const AppNavigator = ({ ref }) => {
  const { navigation: theme } = useTheme();
  const store = useStore();
  const [openingState] = useState(() => openingStateOf(store.getState()));
  return (
    <NavigationContainer
      ref={ref}
      theme={theme}
      documentTitle={NO_TITLE_CHANGES}
      initialState={openingState}
    >
      <Stack.Navigator
        detachInactiveScreens={CAN_DETACH}
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        <Stack.Screen name={ROUTES.home} component={Home} />
        {Object.entries(STACKED_PAGES).map(([name, page]) => (
          <Stack.Screen key={name} name={name} component={page} options={OPTIONS_BY_ROUTE[name]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

AppNavigator.propTypes = { ref: PropTypes.object };

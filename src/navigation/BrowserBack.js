import PropTypes from 'prop-types';
import { Platform } from 'react-native';

import { useBackButton } from '../widgets';

/** The navigator listens to Android's back button by itself, but not to a browser's. */
export const BrowserBack = ({ navigation }) => {
  useBackButton(() => navigation.canGoBack() && navigation.goBack(), Platform.OS === 'web');
  return null;
};

BrowserBack.propTypes = { navigation: PropTypes.object.isRequired };

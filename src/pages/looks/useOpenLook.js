import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ROUTES } from '../routes';

export const useOpenLook = () => {
  const navigation = useNavigation();
  return useCallback(({ id }) => navigation.push(ROUTES.look, { id }), [navigation]);
};

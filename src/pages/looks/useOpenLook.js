import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../routes';

export const useOpenLook = () => {
  const navigation = useNavigation();
  return ({ id }) => navigation.push(ROUTES.look, { id });
};

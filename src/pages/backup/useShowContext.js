import { useSelector } from 'react-redux';

import { useMoney } from '../../hooks';
import { selectShowContext } from '../../selectors';

/** What `showValue` needs on a screen, where amounts may be hidden. */
export const useShowContext = () => {
  const money = useMoney();
  const showMoney = (hundredths, currency) => money(hundredths, { currency });
  return { ...useSelector(selectShowContext), showMoney };
};

import { useEffect, useEffectEvent } from 'react';

import { backButton } from './backButton';

/** While `isActive`, takes the back button from whatever listened before, unless `onBack` gives false. */
export const useBackButton = (onBack, isActive = true) => {
  const listener = useEffectEvent(() => onBack() !== false);
  useEffect(() => (isActive ? backButton.listen(() => listener()) : undefined), [isActive]);
};

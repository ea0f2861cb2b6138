import { useRoute } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';

/** The keys of the routes that unlocking must return to, rather than go Home. */
export const HeldRoutesContext = createContext(new Set());

/** While `isHeld`, the lock and the paywall return to this page. */
export const useHeldPage = (isHeld = true) => {
  const heldRoutes = use(HeldRoutesContext);
  const { key } = useRoute();
  useEffect(() => {
    if (!isHeld) return undefined;
    heldRoutes.add(key);
    return () => heldRoutes.delete(key);
  }, [heldRoutes, isHeld, key]);
};

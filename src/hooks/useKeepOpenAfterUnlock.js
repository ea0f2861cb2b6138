import { useRoute } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';

/** The keys of the routes that stay open after unlocking. With none, unlocking goes Home. */
export const KeptOpenRoutesContext = createContext(new Set());

/** While `isActive`, this page stays open after the lock or the paywall has been passed. */
export const useKeepOpenAfterUnlock = (isActive = true) => {
  const keptOpenRoutes = use(KeptOpenRoutesContext);
  const { key } = useRoute();
  useEffect(() => {
    if (!isActive) return undefined;
    keptOpenRoutes.add(key);
    return () => keptOpenRoutes.delete(key);
  }, [keptOpenRoutes, isActive, key]);
};

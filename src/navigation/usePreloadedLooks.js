import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { ROUTES } from '../pages';
import { selectTable } from '../selectors';

const AFTER_LAUNCH_MS = 2500;
const SCREENFUL = 5;

/** Draws the Looks tab out of sight after the launch, as its cards are the slowest first screen. */
export const usePreloadedLooks = ({ routes, index }, navigation) => {
  const isSlowToDraw = useSelector(state => selectTable('look')(state).rows.length > SCREENFUL);
  const isShown = routes[index].name === ROUTES.looks;
  const isDrawn = useRef(false);
  useEffect(() => {
    isDrawn.current ||= isShown;
    if (!isSlowToDraw || isDrawn.current) return undefined;
    const timer = setTimeout(() => navigation.preload(ROUTES.looks), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [isSlowToDraw, isShown, navigation]);
};

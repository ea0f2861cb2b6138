import { useState } from 'react';

import { useRowText } from './useRowText';

/** Returns a function that gives the `PreviewRow` props of a plan's row. One at a time is open. */
export const useRowProps = (plan, onFate) => {
  const text = useRowText(plan);
  const [openId, onOpen] = useState();
  return row => ({ row, text, onOpen, onFate, fate: plan.fateOf(row), isOpen: row.id === openId });
};

import { useEffect, useEffectEvent, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectDeviceId, selectTable } from '../../selectors';

/** Keeps what she saves in sight: a search that hides it is cleared, and a new look is scrolled to. */
export const useRevealSavedLook = (list, rows, clearSearch) => {
  const records = useSelector(selectTable('look')).rows;
  const deviceId = useSelector(selectDeviceId);
  const lastRecords = useRef(records);
  const newId = useRef();

  const reveal = useEffectEvent(() => {
    const before = lastRecords.current;
    lastRecords.current = records;
    if (before !== records) {
      const at = records.findIndex(
        (look, place) => look !== before[place] && !look.deleted && look.updatedBy === deviceId
      );
      if (at < 0) return;
      const { id } = records[at];
      newId.current = at >= before.length ? id : undefined;
      if (!rows.some(row => row.id === id)) {
        clearSearch();
        return;
      }
    }
    const index = newId.current ? rows.findIndex(row => row.id === newId.current) : -1;
    newId.current = undefined;
    if (index < 0) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    const isInSight = startIndex < index && index < endIndex;
    if (!isInSight) list.current.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => reveal(), [records, rows]);
};

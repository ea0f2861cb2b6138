import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectDeviceId, selectTable } from '../../../selectors';

/** The look last saved on this device since the page opened, if any. */
export const useSavedLook = () => {
  const records = useSelector(selectTable('look')).rows;
  const deviceId = useSelector(selectDeviceId);
  const [known, setKnown] = useState({ records });
  if (known.records === records) return known.saved;

  const at = records.findIndex(
    (look, place) => look !== known.records[place] && !look.deleted && look.updatedBy === deviceId
  );
  const saved = at < 0 ? known.saved : records[at];
  setKnown({ records, saved });
  return saved;
};

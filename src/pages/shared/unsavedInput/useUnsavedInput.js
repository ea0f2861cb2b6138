import { useMemo, useState } from 'react';

import { useResumedDraft, useStoredDraft } from '../../../hooks';
import { isSameValue } from '../../../utilities';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * State for what the user enters on a page that is not a form, such as a picker's ticks. While it
 * differs from `initial`, it survives the lock, the paywall and a restart, and Back asks. It and
 * the route's params must be JSON. `leave` and `question` are as in `useLeaveGuard`.
 */
export const useUnsavedInput = (initial, { question } = {}) => {
  const resumed = useResumedDraft();
  const [opened] = useState(initial);
  const [input, setInput] = useState(resumed?.values ?? opened);
  const isDirty = !isSameValue(input, opened);
  const draft = useMemo(() => ({ values: input }), [input]);
  const { close } = useStoredDraft(draft, isDirty);
  const leave = useLeaveGuard(isDirty, { question, onLeave: close });
  return { input, setInput, isDirty, leave };
};

import { useRef } from 'react';

import { useFeedback, useTask } from '../../../hooks';
import { useLeaveGuard } from '../unsavedInput/useLeaveGuard';

/** The two ways to save a form, for the props of `FormPage`. */
export const useFormSaving = ({
  form,
  save,
  confirmSave,
  savedMessage,
  nextRecord,
  canUndoNew,
  onSaved,
}) => {
  const { run } = useTask();
  const { notify } = useFeedback();
  // For each record that was set aside, by id, a promise of whether it was stored.
  const writes = useRef(new Map()).current;

  const findUnsavedId = async () => {
    const areStored = await Promise.all(
      form.setAside.map(({ id, isSaving }) => isSaving && writes.get(id))
    );
    return form.setAside.find((record, at) => !areStored[at])?.id;
  };
  const leave = useLeaveGuard(form.isDirty, {
    onLeave: form.close,
    waitForSaves: form.isChanged ? undefined : async () => !(await findUnsavedId()),
  });

  const write = async options => {
    const { id, values, opened } = form;
    const outcome = await run(save({ id, values, opened }), options);
    const { isDone, value } = outcome;
    if (isDone && value) {
      const message = typeof savedMessage === 'function' ? savedMessage(value) : savedMessage;
      // A new record gets no Undo, as one stray tap would erase all that was typed.
      notify(message, (canUndoNew || !value.isNew) && value.changes);
    }
    return outcome;
  };

  const saveAndLeave = async () => {
    if (confirmSave && !(await confirmSave())) return;
    form.cancelDraftWrite();
    const { isDone, value, error, problems } = await write();
    if (isDone || error) form.setProblems(problems ?? {});
    if (!value && form.isDirty && (isDone || error)) form.storeDraftNow();
    if (!value) return;
    const unsavedId = await findUnsavedId();
    if (unsavedId) form.takeUp(unsavedId, { dropsCurrent: true });
    else leave(onSaved && (() => onSaved(value)));
  };

  // The form moves on at the press, so that the next keystroke cannot join this record.
  const saveAndAddAnother = () => {
    const { problems } = form.read();
    form.setProblems(problems ?? {});
    if (problems) return;
    form.startOver(nextRecord());
    const isStored = write({ mayOverlap: true }).then(({ isDone }) => {
      form.endSetAside(form.id, isDone);
      return isDone;
    });
    writes.set(form.id, isStored);
  };

  return { saveAndLeave, saveAndAddAnother };
};

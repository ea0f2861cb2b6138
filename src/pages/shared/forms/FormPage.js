import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useFeedback, useTask } from '../../../hooks';
import { ActionButton, ButtonRow, ScrollBody } from '../../../widgets';
import { Page } from '../frames/Page';
import { useLeaveGuard } from '../unsavedInput/useLeaveGuard';
import { FocusedFieldProvider } from './FormFields';

/**
 * The page around a form from `useFormDraft`. Save dispatches `save({ id, values, opened })`, unless
 * `confirmSave` says no; problems go to their fields, and a failure leaves everything as typed.
 * With `nextRecord`, "Save and add another" starts over from what that returns.
 */
export const FormPage = ({
  title,
  form,
  save,
  confirmSave,
  savedMessage,
  nextRecord,
  children,
}) => {
  const { t } = useTranslation();
  const { run } = useTask();
  const { notify } = useFeedback();
  const leave = useLeaveGuard(form.isDirty, { onLeave: form.close });

  const saveThen = async next => {
    if (confirmSave && !(await confirmSave())) return;
    form.cancelDraftWrite();
    const { id, values, opened } = form;
    const { isDone, value, error, problems } = await run(save({ id, values, opened }));
    if (isDone || error) form.setProblems(problems ?? {});
    if (error && form.isDirty) form.storeDraftNow();
    if (!isDone) return;
    // A new record gets no Undo, as one stray tap would erase all that was typed.
    notify(savedMessage, !value.isNew && value.changes);
    next();
  };

  return (
    <Page
      title={title}
      footer={
        <ButtonRow>
          {nextRecord && (
            <ActionButton
              title={t('saveAndAddAnother')}
              isDisabled={form.isTakingPhoto}
              onPress={() => saveThen(() => form.startOver(nextRecord()))}
            />
          )}
          <ActionButton
            variant="filled"
            title={t('save')}
            isDisabled={form.isTakingPhoto}
            onPress={() => saveThen(leave)}
          />
        </ButtonRow>
      }
    >
      <FocusedFieldProvider>
        <ScrollBody key={form.id}>{children}</ScrollBody>
      </FocusedFieldProvider>
    </Page>
  );
};

FormPage.propTypes = {
  title: PropTypes.string.isRequired,
  form: PropTypes.object.isRequired,
  save: PropTypes.func.isRequired,
  confirmSave: PropTypes.func,
  savedMessage: PropTypes.string.isRequired,
  nextRecord: PropTypes.func,
  children: PropTypes.node,
};

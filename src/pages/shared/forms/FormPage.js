import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks';
import { ActionButton, ButtonRow, ScrollBody, useDialogs } from '../../../widgets';
import { Page } from '../Page';
import { FocusedFieldContext } from './FormFields';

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
  isUndoable,
  nextRecord,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { attempt, notify } = useFeedback();
  const focusedField = useState(null);
  const isSaving = useRef(false);
  const isDone = useRef(false);

  useEffect(() =>
    navigation.addListener('beforeRemove', async event => {
      if (isDone.current || !form.isDirty) {
        form.close();
        return;
      }
      event.preventDefault();
      isDone.current = await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      });
      if (!isDone.current) return;
      // The navigator does not ask again about an action that it has asked about.
      form.close();
      navigation.dispatch(event.data.action);
    })
  );

  const store = async () => {
    if (confirmSave && !(await confirmSave())) return false;
    form.holdDraft();
    const { id, values, opened } = form;
    const result = await attempt(save({ id, values, opened }));
    form.setProblems(result?.problems ?? {});
    if (result?.changes) notify(savedMessage, isUndoable && result.changes);
    else if (form.isDirty) form.keepNow();
    return !!result?.changes;
  };

  const saveThen = async next => {
    if (isSaving.current || isDone.current) return;
    isSaving.current = true;
    const isSaved = await store();
    isSaving.current = false;
    if (isSaved) next();
  };
  const leave = () => {
    isDone.current = true;
    navigation.goBack();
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
      <FocusedFieldContext value={focusedField}>
        <ScrollBody key={form.id}>{children}</ScrollBody>
      </FocusedFieldContext>
    </Page>
  );
};

FormPage.propTypes = {
  title: PropTypes.string.isRequired,
  form: PropTypes.object.isRequired,
  save: PropTypes.func.isRequired,
  confirmSave: PropTypes.func,
  savedMessage: PropTypes.string.isRequired,
  isUndoable: PropTypes.bool,
  nextRecord: PropTypes.func,
  children: PropTypes.node,
};

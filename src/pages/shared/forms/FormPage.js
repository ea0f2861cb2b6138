import PropTypes from 'prop-types';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, memoWithHandlers, ScrollBody, StripRow } from '../../../widgets';
import { Page } from '../frames/Page';
import { FocusedFieldProvider } from './FormFields';
import { useFormSaving } from './useFormSaving';

// The fields reach the frame through a context, so that a keystroke does not render the frame.
const BodyContext = createContext(null);
const FormBody = () => use(BodyContext);

const FormFrame = memoWithHandlers(
  ({ title, formId, setAside, isDisabled, onSave, onSaveAndAddAnother, onTakeUp }) => {
    const { t } = useTranslation();
    return (
      <Page
        title={title}
        footer={
          <ButtonRow>
            {onSaveAndAddAnother && (
              <ActionButton
                title={t('saveAndAddAnother')}
                isDisabled={isDisabled}
                onPress={onSaveAndAddAnother}
              />
            )}
            <ActionButton
              variant="filled"
              title={t('save')}
              isDisabled={isDisabled}
              onPress={onSave}
            />
          </ButtonRow>
        }
      >
        <FocusedFieldProvider>
          <ScrollBody key={formId}>
            {setAside
              .filter(({ isSaving }) => !isSaving)
              .map(({ id, values }) => (
                <StripRow
                  key={id}
                  icon="alert-outline"
                  tone="bad"
                  title={t('piece:form.notSaved', { name: values.name })}
                  action={
                    <ActionButton
                      variant="plain"
                      title={t('piece:form.goBackToIt')}
                      onPress={() => onTakeUp(id)}
                    />
                  }
                />
              ))}
            <FormBody />
          </ScrollBody>
        </FocusedFieldProvider>
      </Page>
    );
  }
);

/**
 * The page around a form from `useFormDraft`. Save dispatches `save({ id, values, opened })`, unless
 * `confirmSave` says no; problems go to their fields, and a failure leaves everything as typed. So
 * does a save that resolves to nothing, because the user cancelled a question.
 *
 * - `savedMessage` is a sentence, or a function of what the save resolved to.
 * - `canUndoNew` offers Undo also for a new record.
 * - `onSaved(value)` leaves the page, in place of going back.
 * - With `nextRecord`, "Save and add another" starts over from what that returns.
 */
export const FormPage = ({ title, children, ...props }) => {
  const { form, nextRecord } = props;
  const { saveAndLeave, saveAndAddAnother } = useFormSaving(props);
  return (
    <BodyContext value={children}>
      <FormFrame
        title={title}
        formId={form.id}
        setAside={form.setAside}
        onTakeUp={form.takeUp}
        isDisabled={form.isTakingPhoto}
        onSave={saveAndLeave}
        onSaveAndAddAnother={nextRecord && saveAndAddAnother}
      />
    </BodyContext>
  );
};

FormPage.propTypes = {
  title: PropTypes.string.isRequired,
  form: PropTypes.object.isRequired,
  save: PropTypes.func.isRequired,
  confirmSave: PropTypes.func,
  savedMessage: PropTypes.oneOfType([PropTypes.string, PropTypes.func]).isRequired,
  canUndoNew: PropTypes.bool,
  onSaved: PropTypes.func,
  nextRecord: PropTypes.func,
  children: PropTypes.node,
};

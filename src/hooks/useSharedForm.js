import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

// Route params must be plain data, so a picker is given the key of its form and not the form.
const formsByKey = new Map();

/** Lets a picker page edit this page's `form`. Returns the `formKey` to pass to the picker. */
export const useSharedForm = form => {
  const { key } = useRoute();
  useEffect(() => {
    formsByKey.set(key, form);
    return () => formsByKey.delete(key);
  }, [key, form]);
  return key;
};

/** Sets a field in the draft of the form that `useSharedForm` gave this key. */
export const setSharedFormValue = (formKey, fieldKey, value) =>
  formsByKey.get(formKey)?.setValue(fieldKey, value);

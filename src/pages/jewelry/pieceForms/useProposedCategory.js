import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';

import { categoryProposedBy } from '../../../records';
import { selectLabels } from '../../../selectors';

/** The category that a name proposes, as a form holds it. */
export const proposedCategoryOf = (state, name = '') =>
  categoryProposedBy(name, selectLabels(state).category) ?? '';

/** The form of a new piece, in which the name sets the category until the user picks one. */
export const useProposedCategory = (form, isNew) => {
  const store = useStore();
  const { id, values, setValue: setOwnValue } = form;

  // A category that the form opened with counts as picked, unless it is the one that its name gives.
  const initialChoice = () => ({
    id,
    isPicked: !isNew || values.categoryId !== proposedCategoryOf(store.getState(), values.name),
  });
  const [choice, setChoice] = useState(initialChoice);
  if (choice.id !== id) setChoice(initialChoice());

  const setValue = useCallback(
    (key, value) => {
      setOwnValue(key, value);
      if (key === 'categoryId') setChoice({ ...choice, isPicked: true });
      if (key === 'name' && !choice.isPicked) {
        setOwnValue('categoryId', proposedCategoryOf(store.getState(), value));
      }
    },
    [choice, setOwnValue, store]
  );
  return { ...form, setValue };
};

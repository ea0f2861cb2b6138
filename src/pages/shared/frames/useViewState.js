import { createContext, use, useEffect, useState } from 'react';

/** What the views of one `ViewsPage` have chosen, by name. */
export const ViewStatesContext = createContext(null);

/** `useState` for a view of a `ViewsPage`, which is kept under `name` while another view is shown. */
export const useViewState = (name, initial) => {
  const states = use(ViewStatesContext);
  const [value, setValue] = useState(states?.has(name) ? states.get(name) : initial);
  useEffect(() => {
    states?.set(name, value);
  }, [states, name, value]);
  return [value, setValue];
};

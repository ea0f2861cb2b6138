import { memo, useLayoutEffect, useRef, useState } from 'react';

import { memoizeByValue } from '../utilities';

const isHandler = ([name, value]) => typeof value === 'function' && /^on[A-Z]/.test(name);

/**
 * `memo` for a control whose `on…` props are written inline. Paper's controls are slow to render, and
 * would otherwise do so at every keystroke on their page.
 */
export const memoWithHandlers = Control => {
  const Memoized = memo(Control);
  const WithSteadyHandlers = props => {
    const latest = useRef(props);
    useLayoutEffect(() => {
      latest.current = props;
    });
    const [handlerFor] = useState(() =>
      memoizeByValue(
        name =>
          (...args) =>
            latest.current[name]?.(...args)
      )
    );
    const handlers = Object.entries(props)
      .filter(isHandler)
      .map(([name]) => [name, handlerFor(name)]);
    return <Memoized {...props} {...Object.fromEntries(handlers)} />;
  };
  return WithSteadyHandlers;
};

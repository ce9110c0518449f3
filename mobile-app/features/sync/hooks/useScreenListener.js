import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectHousehold } from '../syncSlice.js';

/**
 * Runs one of the engine's screen listeners while the component is mounted.
 *
 * @param criteria Memoized: a new object restarts the listener, and null stops it.
 * @returns `result` is undefined until the server has answered.
 */
export function useScreenListener(startListener, criteria) {
  const householdId = useSelector(selectHousehold).id;
  const [state, setState] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!criteria) return undefined;
    return startListener(
      { householdId, ...criteria },
      (result) => setState({ criteria, result }),
      (error) => setState({ error }),
    );
  }, [startListener, householdId, criteria, attemptCount]);

  return {
    result: state.result,
    isLoaded: state.criteria === criteria,
    hasFailed: Boolean(state.error),
    retry: () => setAttemptCount(attemptCount + 1),
  };
}

import { useRef, useState } from 'react';

/**
 * Tracks an async call for a button. `run` ignores presses while one is in flight, and stores a
 * failure in `error` instead of rejecting.
 */
export function useRequest(sendRequest) {
  const [state, setState] = useState({ isPending: false, error: null });
  const isInFlight = useRef(false);

  async function run(...requestArguments) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setState({ isPending: true, error: null });
    try {
      await sendRequest(...requestArguments);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
    }
    isInFlight.current = false;
  }

  return { ...state, run, clearError: () => setState({ ...state, error: null }) };
}

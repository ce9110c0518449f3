const DEFAULT_DURATION_MS = 6000;

/**
 * @typedef {object} ToastEntry
 * @property {string} id An entry replaces an earlier one with the same id.
 * @property {'success' | 'info' | 'danger' | 'brand'} tone
 * @property {string} message
 * @property {string} [title]
 * @property {{ label: string, onPress: () => void }} [action]
 * @property {() => void} [onPress] Makes the whole entry a button.
 * @property {number} [durationMs]
 */

/** The entries that the one toast lists. Each expires by itself, so none displaces an Undo. */
export function createToastQueue(clock) {
  const listeners = new Set();
  let state = { entries: [], height: 0 };

  function updateState(updates) {
    state = { ...state, ...updates };
    listeners.forEach((listener) => listener());
  }

  function dismiss(entry) {
    if (!state.entries.includes(entry)) return;
    updateState({ entries: state.entries.filter((other) => other !== entry) });
  }

  return {
    dismiss,
    getEntries: () => state.entries,
    getHeight: () => (state.entries.length > 0 ? state.height : 0),
    setHeight: (height) => updateState({ height }),
    clear: () => updateState({ entries: [] }),

    /** @param {ToastEntry} entry */
    show(entry) {
      updateState({ entries: [...state.entries.filter(({ id }) => id !== entry.id), entry] });
      clock.schedule(() => dismiss(entry), entry.durationMs ?? DEFAULT_DURATION_MS);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

// Long enough that an ordinary start-up or write never shows the offline banner.
export const STALL_TIMEOUT_MS = 4000;

/** Reports when one operation has been outstanding for `STALL_TIMEOUT_MS`. */
export function createStallDetector(clock, onStall) {
  let currentOperation;
  let isStalled = false;
  let cancelTimeout;

  return {
    isStalled: () => isStalled,

    /** @param {string | undefined} operation Identifies what is outstanding, if anything is. */
    track(operation) {
      if (operation === currentOperation) return;
      currentOperation = operation;
      isStalled = false;
      cancelTimeout?.();
      if (!operation) return;
      cancelTimeout = clock.schedule(() => {
        isStalled = true;
        onStall();
      }, STALL_TIMEOUT_MS);
    },
  };
}

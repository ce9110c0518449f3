import assert from 'node:assert/strict';
import { test } from 'node:test';

const INTERRUPTION = new Error('Simulated interruption');

/** Makes the write step with the given index fail, as if the function had been terminated there. */
export function interruptAtStep(testContext, { firestore, auth }, failingStepIndex) {
  let stepIndex = -1;
  for (const [service, methodName] of [
    [firestore, 'runTransaction'],
    [firestore, 'recursiveDelete'],
    [auth, 'deleteUser'],
  ]) {
    const runStep = service[methodName].bind(service);
    testContext.mock.method(service, methodName, (...stepArguments) => {
      stepIndex += 1;
      return stepIndex === failingStepIndex
        ? Promise.reject(INTERRUPTION)
        : runStep(...stepArguments);
    });
  }
}

/** Interrupts a callable at each of its steps in turn, then lets the scheduled job finish it. */
export function testEachInterruption(
  name,
  { startBackend, firstStepIndex = 0, runCallable, assertComplete },
) {
  test(name, async (context) => {
    let stepIndex = firstStepIndex;
    for (; ; stepIndex += 1) {
      const backend = await startBackend(context);
      interruptAtStep(context, backend.services, stepIndex);
      const [result] = await Promise.allSettled([runCallable(backend)]);
      if (result.status === 'fulfilled') break;
      assert.equal(result.reason, INTERRUPTION);

      backend.advanceTime(5 * 60_000);
      await backend.handlers.resumeInterruptedJobs();
      await assertComplete(backend);
    }
    assert.ok(stepIndex > 5, `Expected more than 5 steps, got ${stepIndex}`);
  });
}

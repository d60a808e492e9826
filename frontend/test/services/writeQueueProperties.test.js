import { MINUTE_MS } from '@estruendo/common/durations';
import fc from 'fast-check';
import { REQUEST_TIMEOUT_MS } from '../../adapters/httpClient';
import { refuseWith } from '../support/fakeBackend';
import { TEST_ACCOUNT_ID } from '../support/testRecords';
import { startTestServices } from '../support/testServices';
import { buildFavouriteWrite, buildProfileWrite, countPendingWrites } from '../support/testWrites';

const dropConnection = () => {
  throw new Error('Network Error');
};

// What the server does with one request.
const SUCCESS = { isApplied: true, delayMs: 50 };
const OUTCOMES = {
  success: SUCCESS,
  slowSuccess: { isApplied: true, delayMs: 8000 },
  lostRequest: { isApplied: false, delayMs: 50, fail: dropConnection },
  lostResponse: { isApplied: true, delayMs: 50, fail: dropConnection },
  timeoutBeforeCommit: { isApplied: false, delayMs: REQUEST_TIMEOUT_MS, fail: dropConnection },
  timeoutAfterCommit: { isApplied: true, delayMs: REQUEST_TIMEOUT_MS, fail: dropConnection },
  errorBeforeCommit: { isApplied: false, delayMs: 50, fail: refuseWith(502, 'internal') },
  errorAfterCommit: { isApplied: true, delayMs: 50, fail: refuseWith(500, 'internal') },
  rateLimit: { isApplied: false, delayMs: 50, fail: refuseWith(429, 'rateLimited') },
  expiredToken: { isApplied: false, delayMs: 0, fail: refuseWith(401, 'unauthenticated') },
};

const applyInput = (state, input) =>
  Object.assign(state, input.targetId ? { [input.targetId]: input.isFavourite } : input);

const createUnreliableServer = (outcomeNames) => {
  const state = {};
  const outcomes = outcomeNames.map((name) => OUTCOMES[name]);
  const handleWrite = async (input) => {
    const { isApplied, delayMs, fail } = outcomes.shift() ?? SUCCESS;
    if (isApplied) {
      applyInput(state, input);
    }
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    fail?.();
    return { newAchievements: [] };
  };
  return { state, responses: { toggleFavourite: handleWrite, updateProfile: handleWrite } };
};

const writeArbitrary = fc.oneof(
  fc
    .tuple(fc.constantFrom('anima', 'zarpazo'), fc.boolean())
    .map(([targetId, isFavourite]) => buildFavouriteWrite(targetId, isFavourite)),
  fc
    .record({ bio: fc.string(), notifyTrivia: fc.boolean() }, { requiredKeys: [] })
    .map(buildProfileWrite),
);

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ write: writeArbitrary }) },
  { weight: 2, arbitrary: fc.record({ waitMs: fc.constantFrom(50, 1000, 9000, 30_000) }) },
  { weight: 1, arbitrary: fc.record({ isOnline: fc.boolean() }) },
  { weight: 1, arbitrary: fc.constant({ isRestart: true }) },
);

const runSteps = async (steps, responses) => {
  let app = await startTestServices({ accountId: TEST_ACCOUNT_ID, responses });
  for (const { write, isOnline, isRestart, waitMs = 0 } of steps) {
    if (write) {
      app.services.writeQueue.enqueue(write);
    } else if (isRestart) {
      app = await app.restart();
    } else if (isOnline !== undefined) {
      app.setOnline(isOnline);
    }
    await jest.advanceTimersByTimeAsync(waitMs);
  }
  return app;
};

test('any writes, failures and restarts end with the server in the requested state', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    fc.array(fc.constantFrom(...Object.keys(OUTCOMES)), { maxLength: 20, size: 'max' }),
    async (steps, outcomeNames) => {
      const server = createUnreliableServer(outcomeNames);
      const inputs = steps.filter(({ write }) => write).map(({ write }) => write.input);
      // Each failure costs at most one timeout and the longest retry delay.
      const waitMs = (outcomeNames.length + 1) * (REQUEST_TIMEOUT_MS + MINUTE_MS);

      const app = await runSteps([...steps, { isOnline: true, waitMs }], server.responses);

      expect(server.state).toEqual(inputs.reduce(applyInput, {}));
      expect(countPendingWrites(await app.restart())).toBe(0);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});

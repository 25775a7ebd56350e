import fc from 'fast-check';
import { createScreenProtection } from './createScreenProtection.js';

const NATIVE_CALL_DELAY_MS = 300;

function createSlowProtection() {
  const system = { isCaptureBlocked: false };
  const setBlocked = async isBlocked => {
    await new Promise(resolve => setTimeout(resolve, NATIVE_CALL_DELAY_MS));
    system.isCaptureBlocked = isBlocked;
  };
  const protection = createScreenProtection({
    screenCapture: {
      preventCapture: () => setBlocked(true),
      allowCapture: () => setBlocked(false),
    },
    crashReporter: { recordError: jest.fn() },
  });
  return { system, protection };
}

// A step acquires protection, releases the oldest request, or waits that many milliseconds.
const stepsArbitrary = fc.array(
  fc.oneof(fc.constantFrom('acquire', 'release', 'release'), fc.integer({ min: 0, max: 1200 })),
  { minLength: 10, maxLength: 40 },
);

async function runSteps(protection, steps, checkState = () => {}) {
  const releaseFunctions = [];
  for (const step of steps) {
    if (step === 'acquire') {
      releaseFunctions.push(protection.acquireProtection());
    } else if (step === 'release') {
      releaseFunctions.shift()?.();
    } else {
      await jest.advanceTimersByTimeAsync(step);
    }
    checkState();
  }
  return { requestCount: releaseFunctions.length };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createScreenProtection', () => {
  it('reports active only while the system blocks capture', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const { system, protection } = createSlowProtection();

      await runSteps(protection, steps, () => {
        expect({ ...protection.store.getState(), ...system }).not.toEqual({
          status: 'active',
          isCaptureBlocked: false,
        });
      });
    });

    await fc.assert(property, { seed: 5 });
  });

  it('reports off before it asks the system to allow capture', async () => {
    const screenCapture = { preventCapture: async () => {}, allowCapture: jest.fn() };
    const protection = createScreenProtection({ screenCapture, crashReporter: {} });

    await runSteps(protection, ['acquire', 0, 'release', 1200]);

    expect(protection.store.getState().status).toBe('off');
    expect(screenCapture.allowCapture).not.toHaveBeenCalled();
  });

  it('settles with capture blocked if and only if a request remains', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const { system, protection } = createSlowProtection();

      const { requestCount } = await runSteps(protection, [...steps, 60_000]);

      expect(system.isCaptureBlocked).toBe(requestCount > 0);
    });

    await fc.assert(property, { seed: 5 });
  });
});

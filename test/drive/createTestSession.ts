import { createDriveSession } from '../../src/drive/driveSession';
import { COUNTDOWN_MS } from '../../src/drive/timings';
import type { SituationSpec } from '../../src/road/types';
import type { Simulation } from '../../src/simulation/types';
import { applyControls } from '../drivers/runDriver';
import type { Driver } from '../drivers/types';
import { createView } from '../drivers/view';
import { createFakeServices } from '../fakes/fakeServices';
import { createPedalDriver, hasViolation } from '../support/autopilot';

const FRAME_MS = 100;

/** A session on level 1, or on `options.request`, whose countdown has ended. */
export async function createTestSession(options: Partial<Parameters<typeof createDriveSession>[0]> = {}) {
  const services = await createFakeServices();
  const callbacks = { onDataChanged: jest.fn(), onEnded: jest.fn() };
  const session = createDriveSession({
    request: { mode: 'level', levelId: 1 },
    services,
    storage: services.storage,
    quizHistory: {},
    hapticsOn: true,
    endlessBestM: 0,
    snapshotSize: { widthPx: 480, heightPx: 960 },
    ...callbacks,
    ...options,
  });
  session.setSceneView({} as Parameters<typeof session.setSceneView>[0]);

  function advanceTime(durationMs: number): void {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) session.advanceFrame(FRAME_MS);
  }

  function driveUntil(driver: Driver, isDone: (simulation: Simulation) => boolean = () => false): void {
    const { simulation } = session;
    while (!simulation.outcome && !isDone(simulation)) {
      applyControls(simulation, driver(createView(simulation)));
      advanceTime(FRAME_MS);
    }
  }

  advanceTime(COUNTDOWN_MS);
  return {
    ...services,
    ...callbacks,
    session,
    advanceTime,
    driveUntil,
    exceedSpeedLimit: () => driveUntil(createPedalDriver('accelerator'), hasViolation),
  };
}

export function createRetrySession(situation: SituationSpec) {
  return createTestSession({ request: { mode: 'retry', mistakeId: 'mistake', situation } });
}

/** The fakes settle within microtasks. */
export function flushWrites(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

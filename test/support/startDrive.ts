import { act, fireEvent, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { AppState, type AppStateEvent, type AppStateStatus } from 'react-native';

import { createI18n } from '../../src/i18n/createI18n';
import type { RunRequest } from '../../src/road/types';
import { TEST_SEED, type FakeServices } from '../fakes/fakeServices';
import { createAutopilot, createPedalDriver, type Autopilot, type Touchscreen } from './autopilot';
import { renderApp } from './renderApp';

/** The longest frame that the simulation does not clamp. */
const FRAME_MS = 100;

type Element = ReturnType<typeof screen.getByLabelText>;

function findGestureHandlers(element: Element) {
  let ancestor: Element | null = element;
  while (ancestor && !ancestor.props.gesture) ancestor = ancestor.parent;
  return ancestor?.props.gesture.handlers;
}

function createTouchscreen({ clock }: FakeServices): Touchscreen {
  const heldButtons = new Map<string, ReturnType<typeof findGestureHandlers>>();
  return {
    advanceTime: (durationMs) => act(async () => clock.advanceFrames(durationMs / FRAME_MS, FRAME_MS)),

    async holdButton(label) {
      const handlers = findGestureHandlers(screen.getByLabelText(label));
      heldButtons.set(label.source, handlers);
      await act(async () => handlers.onTouchesDown({ numberOfTouches: 1 }));
    },

    releaseButton: (label) =>
      act(async () => heldButtons.get(label.source).onTouchesUp({ numberOfTouches: 0 }, { fail: noop })),
  };
}

/** Call it after the press that starts the run of `request`. */
export async function waitForDrive(services: FakeServices, request: RunRequest): Promise<Autopilot> {
  await act(() => services.clock.waitForSubscriber());
  return createAutopilot({
    touchscreen: createTouchscreen(services),
    t: createI18n('en').t,
    request,
    seed: TEST_SEED,
  });
}

/** Launches the app and opens level 1 from the Levels list. */
export async function startFirstLevel(existingServices?: FakeServices) {
  const services = await renderApp(existingServices);
  fireEvent.press(screen.getByRole('button', { name: /^Levels/ }));
  fireEvent.press(await screen.findByRole('button', { name: /^Level 1,/ }));
  return { services, ...(await waitForDrive(services, { mode: 'level', levelId: 1 })) };
}

/** From a standstill, the accelerator passes 50 km/h after 5 s and is held for 3 s more. */
export function speedForThreeSeconds({ driveWith }: Autopilot): Promise<void> {
  return driveWith(createPedalDriver('accelerator'), { durationSec: 8 });
}

export async function emitAppStateEvent(event: AppStateEvent, state: AppStateStatus): Promise<void> {
  await act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === event) listener(state);
    }
  });
}

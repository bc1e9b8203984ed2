import type { View } from 'react-native';

import type { QuizHistory } from '../learning/quizOptions';
import type { ImageSize } from '../services/types';
import { answerQuiz, getQuizRemainingSec, QUIZ_DURATION_SEC } from '../simulation/quiz';
import { advanceSimulation } from '../simulation/simulation';
import type { DriverInput, SimulationEvent } from '../simulation/types';
import { createHudMessages } from './hudMessages';
import { readRoadHudState } from './hudState';
import { createHudStore } from './hudStore';
import { createRunRecorder, type RunRecorderOptions } from './runRecorder';
import { createRunSimulation } from './runSimulation';
import type { RunSummary } from './runSummary';
import { COUNTDOWN_MS, COUNTDOWN_TICK_MS, ENDING_MS, HUD_INTERVAL_MS, QUIZ_TOUCH_GUARD_SEC } from './timings';
import { createVoiceGuide } from './voiceGuide';

type Pedal = Exclude<keyof DriverInput, 'presses'>;
export type DriveSession = ReturnType<typeof createDriveSession>;
export type HudState = ReturnType<DriveSession['hud']['getState']>;

interface DriveSessionOptions extends Omit<RunRecorderOptions, 'captureScene'> {
  snapshotSize: ImageSize;
  quizHistory: QuizHistory;
  hapticsOn: boolean;
  /** Called once the ending has been shown. It is not called for a run that was quit. */
  onEnded(summary: RunSummary): void;
}

/** The HUD shows these without waiting for its interval. */
function isUrgentEvent(event: SimulationEvent): boolean {
  return 'violation' in event || event.type.startsWith('quiz') || event.type === 'runEnded';
}

/** One run, from countdown to ending: takes the driver's input, steps the simulation and routes its events. */
export function createDriveSession(options: DriveSessionOptions) {
  const { request, services, quizHistory, hapticsOn, snapshotSize, onEnded } = options;
  const simulation = createRunSimulation(request, services.createSeed(), quizHistory);
  const recorder = createRunRecorder({ ...options, captureScene });
  const voiceGuide = createVoiceGuide(services.speech);
  const messages = createHudMessages(simulation);
  let countdownMs = COUNTDOWN_MS;
  let endingMs = 0;
  let hudAgeMs = 0;
  let cardStackBottomPt = 0;
  let quizCardHeightPt = 0;
  let sceneView: View | null = null;
  let isPaused = false;
  let summary: RunSummary | null = null;

  const hud = createHudStore(() => ({
    ...readRoadHudState(simulation),
    ...messages.readMessages(),
    countdown: Math.max(0, Math.ceil(countdownMs / COUNTDOWN_TICK_MS)),
    outcome: simulation.outcome,
    isPaused,
  }));

  async function captureScene(): Promise<string> {
    if (!sceneView) throw new Error('sceneView must be set before a capture');
    return services.captureView(sceneView, snapshotSize);
  }

  function refreshHud(): void {
    hudAgeMs = 0;
    hud.refreshState();
  }

  function endRun(): RunSummary {
    services.speech.stop();
    summary ??= recorder.endRun(simulation);
    return summary;
  }

  function routeEvent(event: SimulationEvent): void {
    recorder.handleEvent(event);
    voiceGuide.handleEvent(event);
    messages.handleEvent(event);
    if ('violation' in event && hapticsOn) services.haptics.signalViolation();
    if (event.type === 'runEnded') {
      endingMs = ENDING_MS;
      endRun();
    }
  }

  function advanceRoad(deltaMs: number): void {
    const events = advanceSimulation(simulation, deltaMs);
    events.forEach(routeEvent);
    if (events.some(isUrgentEvent)) refreshHud();
  }

  function setPaused(value: boolean): void {
    isPaused = value && !summary;
    refreshHud();
  }

  return {
    request,
    simulation,
    hud,
    setVoice: voiceGuide.setVoice,
    isPaused: () => isPaused,
    hasEnded: () => summary !== null,
    /** Saves the run, as quit unless it has an outcome. Only the first call saves. */
    endRun,
    getHudInsets: () => ({ topPt: cardStackBottomPt, bottomPt: simulation.quiz ? quizCardHeightPt : 0 }),

    /** Snapshots are taken of this view. */
    setSceneView(view: View | null): void {
      sceneView = view;
    },

    setCardStackBottom(bottomPt: number): void {
      cardStackBottomPt = bottomPt;
    },

    setQuizCardHeight(heightPt: number): void {
      quizCardHeightPt = heightPt;
    },

    advanceFrame(deltaMs: number): void {
      if (isPaused) return;
      hudAgeMs += deltaMs;
      if (summary) {
        if (summary.outcome === 'finished') advanceRoad(deltaMs);
        if (endingMs > 0 && endingMs <= deltaMs) onEnded(summary);
        endingMs -= deltaMs;
      } else if (countdownMs > 0) {
        // The first frames compile shaders; a stall must not skip the countdown.
        countdownMs -= Math.min(deltaMs, COUNTDOWN_TICK_MS);
        if (countdownMs <= 0) recorder.startRun();
      } else {
        advanceRoad(deltaMs);
      }
      if (hudAgeMs >= HUD_INTERVAL_MS) refreshHud();
    },

    setPedal(pedal: Pedal, isHeld: boolean): void {
      simulation.input[pedal] = isHeld && !isPaused;
    },

    pressButton(button: DriverInput['presses'][number]): void {
      if (isPaused || countdownMs > 0) return;
      messages.handlePress();
      simulation.input.presses.push(button);
    },

    chooseQuizOption(signId: string): void {
      const { quiz } = simulation;
      if (
        !quiz ||
        isPaused ||
        summary ||
        getQuizRemainingSec(quiz) > QUIZ_DURATION_SEC - QUIZ_TOUCH_GUARD_SEC
      )
        return;
      answerQuiz(simulation, signId);
      advanceRoad(0);
    },

    pause(): void {
      simulation.input = { isAccelerating: false, isDecelerating: false, isBraking: false, presses: [] };
      services.speech.stop();
      setPaused(true);
    },

    resume: () => setPaused(false),
  };
}

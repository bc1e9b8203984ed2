import { SPEEDING } from '../../../dev/sampleMistakes';
import { getFineRule } from '../../../src/content/fineRules';
import { getLevel } from '../../../src/content/levels';
import { getSign, getSignsInGroup } from '../../../src/content/signs';
import { COUNTDOWN_MS, ENDING_MS } from '../../../src/drive/timings';
import { canPark } from '../../../src/simulation/directions';
import { getApproachingSigns } from '../../../src/simulation/signs';
import type { Simulation } from '../../../src/simulation/types';
import { waitForDrive } from '../../../test/browser/browserAutopilot';
import {
  createConstantSpeedDriver,
  createLawfulDriver,
  createSignIgnoringDriver,
} from '../../../test/drivers/drivers';
import type { Driver } from '../../../test/drivers/types';
import {
  createPedalDriver,
  hasQuiz,
  hasViolation,
  overrideDriver,
  type Autopilot,
  type Touchscreen,
} from '../../../test/support/autopilot';
import type { Flow, PreviewDriver } from '../previewDriver';

const LEVEL_IDS = { parking: 7, railway: 8, expressway: 10, oldQuarter: 11, night: 14 };
/** Long enough for the HUD to show the simulation's state, or for the view to follow the HUD's layout. */
const HUD_DELAY = { durationSec: 0.3 };
const LAYOUT_DELAY_MS = 300;
const TIMEOUT_FRAME_MS = 100;
const RESULT_ANIMATION_MS = 1500;
const coastingDriver = createPedalDriver(null);

async function startLevel({ page, t, openPreview, pressControl }: PreviewDriver, levelId: number) {
  await openPreview(`frames=manual&data=${levelId === 1 ? 'empty' : 'complete'}`);
  await pressControl(t('common.mode.level'));
  await pressControl(t('common.levelNumber', { levelId }));
  return waitForDrive(page, t, { mode: 'level', levelId });
}

async function saveDrive(
  { page, saveScreenshot }: PreviewDriver,
  { driveWith }: Autopilot,
  name: string,
  driver: Driver = coastingDriver,
) {
  await driveWith(driver, HUD_DELAY);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await driveWith(driver, HUD_DELAY);
  await saveScreenshot(`drive-${name}`);
}

async function saveEnding({ page, saveScreenshot }: PreviewDriver, touchscreen: Touchscreen, name: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await touchscreen.advanceTime(LAYOUT_DELAY_MS);
  await saveScreenshot(`drive-${name}`);
}

async function saveResult({ page, saveScreenshot }: PreviewDriver, name: string) {
  await page.waitForTimeout(RESULT_ANIMATION_MS);
  await saveScreenshot(`result-${name}`);
}

export const captureDrive: Flow = async (preview) => {
  const { t, saveScreenshot, pressControl } = preview;
  const autopilot = await startLevel(preview, 1);
  const { driveWith, driveToResult, tapButton, touchscreen } = autopilot;
  const driver = createLawfulDriver();
  const states: Record<string, (replica: Simulation) => boolean> = {
    hint: ({ car }) => car.hasMoved,
    'red-light': ({ car, lights }) => car.speedKmh === 0 && lights.length > 0,
    quiz: hasQuiz,
    'quiz-correct': ({ answers }) => answers.length > 0,
    'turn-hint': ({ direction }) => direction !== null,
    turn: ({ car }) => car.selectedTurn !== null,
  };

  await saveScreenshot('drive-countdown');
  for (const [name, until] of Object.entries(states)) {
    await driveWith(driver, { until });
    await saveDrive(preview, autopilot, name, overrideDriver(driver, { answerSignId: null }));
  }
  // Pausing releases the pedals, which the autopilot would not notice.
  await driveWith(coastingDriver, HUD_DELAY);
  await tapButton(t('drive.pause'));
  await saveScreenshot('drive-paused');
  await pressControl(t('drive.pauseMenu.resume'));
  await preview.findControl(t('drive.pauseMenu.resume')).waitFor({ state: 'detached' });
  await driveWith(driver, { until: ({ car }) => getApproachingSigns(car)[0]?.faces[0].signId === 'r122' });
  await driveWith(createPedalDriver('brake'), { until: ({ car }) => car.speedKmh === 0 });
  await saveDrive(preview, autopilot, 'early-stop');
  await driveWith(driver);
  await saveEnding(preview, touchscreen, 'finish');
  await driveToResult(driver);
  await saveResult(preview, 'three-stars');
};

export const captureViolations: Flow = async (preview) => {
  const { t, page, saveScreenshot, pressControl, scrollToHeading } = preview;
  const autopilot = await startLevel(preview, 1);
  const { replica, driveWith, driveToResult } = autopilot;
  const driver = createLawfulDriver();

  await driveWith(createPedalDriver('accelerator'), { until: hasViolation });
  await saveDrive(preview, autopilot, 'violation', createPedalDriver('brake'));
  await driveWith(driver, { until: hasQuiz });
  const answerSignId = replica.quiz?.optionSignIds.find((signId) => signId !== replica.quiz?.signId);
  await driveWith(overrideDriver(driver, { answerSignId }), { durationSec: 1 });
  await saveDrive(preview, autopilot, 'quiz-wrong');
  const signIgnoringDriver = createSignIgnoringDriver();
  await driveWith(signIgnoringDriver, {
    until: ({ violations }) =>
      violations.some(({ fineRuleId }) => getFineRule(fineRuleId).pointsDeducted === 0),
  });
  await saveScreenshot('drive-violation-no-points');
  await driveToResult(signIgnoringDriver);
  await saveResult(preview, 'violations');
  await scrollToHeading(t('result.signsMet'));
  await saveScreenshot('result-signs');
  await pressControl(t('result.reviewMistakes'));
  await saveScreenshot('run-mistakes');
  await page.getByRole('button', { name: /km\/h/ }).first().click();
  await saveScreenshot('mistake-detail-snapshot');
};

export const captureSituations: Flow = async (preview) => {
  const night = await startLevel(preview, LEVEL_IDS.night);
  await night.driveWith(createPedalDriver('accelerator'), { until: hasViolation });
  await night.driveWith(coastingDriver, HUD_DELAY);
  await saveDrive(preview, night, 'night-violation', createPedalDriver('decelerator'));
  await night.driveWith(createLawfulDriver(), { until: hasQuiz });
  await night.driveWith(coastingDriver, { durationSec: 8 });
  await saveDrive(preview, night, 'night-quiz-timeout');

  const parking = await startLevel(preview, LEVEL_IDS.parking);
  await parking.driveWith(createLawfulDriver(), { until: ({ direction }) => direction?.maneuver === 'park' });
  await saveDrive(preview, parking, 'park-hint');
  await parking.driveWith(createLawfulDriver(), { until: canPark });
  await saveDrive(preview, parking, 'park');
  await parking.driveWith(createLawfulDriver(), {
    until: ({ direction }) => direction?.condition !== undefined,
  });
  await saveDrive(preview, parking, 'park-condition');
  await parking.driveWith(createPedalDriver('accelerator'), { until: hasViolation });
  await parking.driveWith(coastingDriver, { until: ({ car }) => getApproachingSigns(car).length > 0 });
  await saveDrive(preview, parking, 'direction-and-violation');

  const oldQuarter = await startLevel(preview, LEVEL_IDS.oldQuarter);
  const isNearPlate = ({ car, direction }: Simulation) =>
    direction !== null && getApproachingSigns(car).some(({ faces }) => faces.length > 1);
  await oldQuarter.driveWith(createLawfulDriver(), { until: isNearPlate });
  await saveDrive(preview, oldQuarter, 'direction-and-plate');

  const expressway = await startLevel(preview, LEVEL_IDS.expressway);
  const isNearExpresswaySign = ({ car }: Simulation) =>
    car.placement.section.profile.limit.minKmh !== null &&
    getApproachingSigns(car).some(({ faces }) => getSign(faces[0].signId).code.startsWith('IE.'));
  await expressway.driveWith(createLawfulDriver(), { until: isNearExpresswaySign });
  await expressway.driveWith(coastingDriver, { durationSec: 1 });
  await saveDrive(preview, expressway, 'enlarged-sign');
};

export const captureEndings: Flow = async (preview) => {
  const railway = await startLevel(preview, LEVEL_IDS.railway);
  await railway.driveWith(createConstantSpeedDriver(50));
  await saveEnding(preview, railway.touchscreen, 'suspended');
  await railway.driveToResult(coastingDriver);
  await saveResult(preview, 'suspended');

  const { touchscreen } = await startLevel(preview, 1);
  const frameCount = (COUNTDOWN_MS + (getLevel(1).timeLimitSec + 1) * 1000) / TIMEOUT_FRAME_MS;
  await preview.page.evaluate(
    ([count, deltaMs]) => window.manualFrames.advanceFrames(count, deltaMs),
    [frameCount, TIMEOUT_FRAME_MS],
  );
  await saveEnding(preview, touchscreen, 'timeout');
  await touchscreen.advanceTime(ENDING_MS);
  await saveResult(preview, 'timeout');
};

export const captureModes: Flow = async (preview) => {
  const { t, page, openPreview, pressControl, saveScreenshot } = preview;

  await openPreview('frames=manual&data=empty');
  await pressControl(t('common.mode.endless'));
  await pressControl(t('common.start'));
  const endless = await waitForDrive(page, t, { mode: 'endless' });
  await endless.driveWith(createLawfulDriver(), { durationSec: 12 });
  await saveScreenshot('drive-endless');
  await endless.driveToResult(overrideDriver(createLawfulDriver(), { pedal: 'accelerator' }));
  await saveResult(preview, 'endless-record');

  await openPreview('frames=manual&data=empty');
  await pressControl(t('common.mode.practice'));
  await pressControl(t('play.practice.filter.warning'), 'radio');
  await pressControl(t('common.minuteCount', { count: 3 }), 'radio');
  await pressControl(t('common.start'));
  const signIds = getSignsInGroup('warning').map(({ id }) => id);
  const practice = await waitForDrive(page, t, { mode: 'practice', signIds, durationMin: 3 });
  const driver = createLawfulDriver();
  await practice.driveWith(driver, { until: ({ elapsedSec, quiz }) => elapsedSec > 45 && !quiz });
  await saveScreenshot('drive-practice');
  await practice.driveToResult(driver);
  await saveResult(preview, 'practice');
};

export const captureRetry: Flow = async (preview) => {
  const { t, page, openPreview, pressControl } = preview;
  const request = { mode: 'retry', mistakeId: 'sample-0', situation: SPEEDING.situation } as const;

  await openPreview('frames=manual&data=sample');
  await pressControl(t('common.tab.mistakes'), 'tab');
  await page.getByRole('button', { name: /km\/h/ }).first().click();
  await pressControl(t('mistakes.retry'));
  await (await waitForDrive(page, t, request)).driveToResult(createConstantSpeedDriver(65));
  await saveResult(preview, 'retry-failed');
  await pressControl(t('result.retry'));
  await (await waitForDrive(page, t, request)).driveToResult(createLawfulDriver());
  await saveResult(preview, 'retry-passed');
};

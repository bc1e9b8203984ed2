import { SCENARIOS } from '../../src/road/scenarios';
import { auditLawfulRun } from '../drivers/auditRun';
import { createScenarioRun, type ScenarioCase } from './scenarioRun';

// closedArm has no sign table of its own.
const DEFAULT_CASES = Object.keys(SCENARIOS).map((scenario): ScenarioCase =>
  scenario === 'closedArm' ? { scenario, signId: 'p102' } : { scenario },
);

const TURN_CASES: ScenarioCase[] = ['trafficLight', 'minorRoad', 'roundabout', 'laneArrows'].flatMap(
  (scenario) => [
    { scenario, requiredAction: 'turnLeft' },
    { scenario, requiredAction: 'turnRight' },
  ],
);

const TWO_PLACE_CASES: ScenarioCase[] = ['turnBan', 'closedRoad', 'uTurn', 'stopTask', 'parkTask'].flatMap(
  (scenario) => [
    { scenario, variant: 'bannedFirst' },
    { scenario, variant: 'allowedFirst' },
  ],
);

test.each(DEFAULT_CASES)('the lawful driver passes $scenario', (scenarioCase) => {
  expect(auditLawfulRun(createScenarioRun(scenarioCase))).toEqual([]);
});

test.each(TURN_CASES)(
  'the lawful driver passes $scenario with the action $requiredAction',
  (scenarioCase) => {
    expect(auditLawfulRun(createScenarioRun(scenarioCase))).toEqual([]);
  },
);

test.each(TWO_PLACE_CASES)(
  'the lawful driver finds the permitted place in $scenario, $variant',
  (scenarioCase) => {
    expect(auditLawfulRun(createScenarioRun(scenarioCase))).toEqual([]);
  },
);

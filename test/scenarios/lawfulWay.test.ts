import { SCENARIOS } from '../../src/road/scenarios';
import { auditLawfulRun } from '../drivers/auditRun';
import { createScenarioRun, type ScenarioCase } from './scenarioRun';

const DEFAULT_CASES: ScenarioCase[] = Object.entries(SCENARIOS).flatMap(
  ([scenario, { actions = ['none'] }]) =>
    actions.map((requiredAction) => ({
      scenario,
      requiredAction,
      ...(scenario === 'closedArm' && { signId: 'p102' }),
    })),
);

const TWO_PLACE_CASES: ScenarioCase[] = ['turnBan', 'closedRoad', 'uTurn', 'stopTask', 'parkTask'].flatMap(
  (scenario) => [
    { scenario, variant: 'bannedFirst' },
    { scenario, variant: 'allowedFirst' },
  ],
);

test.each(DEFAULT_CASES)(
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

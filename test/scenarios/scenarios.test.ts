import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { SCENARIOS } from '../../src/road/scenarios';
import { auditLawfulRun } from '../drivers/auditRun';
import { runDriver } from '../drivers/runDriver';
import { buildEverySign, getOffences } from '../road/inspect';
import { getFineRuleIds } from '../simulation/testSimulation';
import { changeSpeedAt, ignoreSigns, keepSpeed, type Offender, pressAt } from './offenders';
import { createRetryRun, createScenarioRun, type ScenarioCase } from './scenarioRun';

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

const BANNED_FIRST = { variant: 'bannedFirst' };
const EXPRESSWAY = { road: { setting: 'expressway' } } as const;
const ONE_LANE = { road: { lanes: 1 } };

const OFFENCES: [fineRuleId: string, scenario: string, offender: Offender, fields?: Partial<ScenarioCase>][] =
  [
    ['speedingUnder5', 'openRoad', keepSpeed(54)],
    ['speedingFrom5ToUnder10', 'openRoad', keepSpeed(57)],
    ['speedingFrom10To20', 'speedLimit', ignoreSigns],
    ['speedingFrom10To20', 'speedZone', ignoreSigns],
    ['speedingFrom10To20', 'laneLimits', keepSpeed(50), { initialLane: 2 }],
    ['speedingFrom10To20', 'nightLimit', changeSpeedAt(0, 70)],
    ['speedingOver20To35', 'builtUpStart', ignoreSigns],
    ['speedingOver35', 'toll', keepSpeed(70), { initialLane: 0 }],
    ['belowMinimumSpeed', 'minimumSpeed', keepSpeed(30), ONE_LANE],
    ['runningRedLight', 'trafficLight', keepSpeed(50), { variant: 'red' }],
    ['runningRedLight', 'trafficLight', keepSpeed(50), { variant: 'turnsRed' }],
    ['notStoppingAtStopSign', 'stopSign', ignoreSigns],
    ['disobeyingSignOrMarking', 'checkpoint', ignoreSigns],
    ['disobeyingRailCrossingSign', 'openRailway', ignoreSigns],
    ['runningRailCrossingSignal', 'gatedRailway', keepSpeed(50)],

    ['prohibitedLeftTurn', 'turnBan', ignoreSigns, { ...BANNED_FIRST, signId: 'p123a' }],
    ['prohibitedRightTurn', 'turnBan', ignoreSigns, { ...BANNED_FIRST, signId: 'p123b' }],
    ['disobeyingMandatoryDirection', 'turnBan', ignoreSigns, { ...BANNED_FIRST, signId: 'r301a' }],
    ['wrongWay', 'turnBan', ignoreSigns, { ...BANNED_FIRST, signId: 'i407b' }],
    ['goingStraightWhereProhibited', 'permittedExit', ignoreSigns, { signId: 'p136' }],
    ['prohibitedLeftTurn', 'permittedExit', pressAt(-50, 'left', 40), { signId: 'p138' }],
    ['prohibitedRightTurn', 'permittedExit', pressAt(-50, 'right', 40), { signId: 'p139' }],
    ['disobeyingMandatoryDirection', 'permittedExit', ignoreSigns, { signId: 'r301b' }],
    ['enteringProhibitedRoad', 'closedRoad', ignoreSigns, { ...BANNED_FIRST, signId: 'p101' }],
    ['wrongWay', 'closedRoad', ignoreSigns, { ...BANNED_FIRST, signId: 'p102' }],
    ['wrongWay', 'closedArm', ignoreSigns, { signId: 'p102', variant: 'right' }],
    ['uTurnProhibitedBySign', 'uTurn', ignoreSigns, BANNED_FIRST],
    [
      'disobeyingLaneDirectionArrow',
      'laneArrows',
      pressAt(-50, 'right', 40),
      { variant: 'lss', initialLane: 2 },
    ],

    ['failingToYieldToPriorityRoad', 'minorRoad', keepSpeed(50)],
    ['failingToYieldToRight', 'equalJunction', keepSpeed(50)],
    ['failingToYieldAtRoundabout', 'roundabout', keepSpeed(50)],
    ['turningWithoutYieldingToOncoming', 'leftTurn', pressAt(-60, 'left', 50), ONE_LANE],
    ['failingToYieldAtCrosswalkGoingStraight', 'pedestrianCrossing', keepSpeed(50)],
    ['failingToYieldOnNarrowRoadOrSlope', 'narrowBridge', keepSpeed(60)],

    ['wrongLane', 'vehicleLanes', keepSpeed(50), { signId: 'r412d' }],
    ['wrongLane', 'laneBoard', keepSpeed(50), { initialLane: 2 }],
    ['wrongLane', 'laneLimits', keepSpeed(50), { signId: 'p127c', initialLane: 2 }],
    ['wrongLane', 'toll', keepSpeed(30)],
    ['disobeyingSignOrMarking', 'obstacle', keepSpeed(50), { signId: 'r302a', initialLane: 0 }],
    ['laneChangeWhereProhibited', 'solidLines', pressAt(10, 'left', 50)],
    ['expresswayLaneChangeWhereProhibited', 'solidLines', pressAt(10, 'left', 100), EXPRESSWAY],
    ['drivingInOncomingLane', 'followingGap', pressAt(10, 'left', 50)],
    ['expresswayEmergencyLaneDriving', 'openRoad', pressAt(0, 'right', 80), EXPRESSWAY],
    ['overtakingProhibitedBySign', 'overtaking', ignoreSigns],
    ['followingCloserThanSignedDistance', 'followingGap', ignoreSigns],
    ['expresswayFollowingTooClosely', 'followingGap', keepSpeed(100), { signId: 'ie471' }],
    ['rearEndCollision', 'overtaking', keepSpeed(50)],

    ['stoppingAtNoStoppingSign', 'stopTask', ignoreSigns, BANNED_FIRST],
    ['parkingAtNoParkingSign', 'parkTask', ignoreSigns, BANNED_FIRST],
    ['parkingAtNoParkingSign', 'parkTask', ignoreSigns, { ...BANNED_FIRST, signId: 'p130' }],
    ['stoppingInTunnel', 'tunnel', changeSpeedAt(10, 0)],
    ['expresswayStopping', 'openRoad', changeSpeedAt(10, 0), EXPRESSWAY],
  ];

describe.each(OFFENCES)('%s in %s', (...[fineRuleId, scenario, createOffender, fields]) => {
  const simulation = createScenarioRun({ scenario, ...fields });
  const findViolations = () =>
    simulation.violations.filter((violation) => violation.fineRuleId === fineRuleId);

  beforeAll(() => {
    const { situations } = simulation.road;
    const { anchorM } = situations[situations.length - 2];
    runDriver(simulation, createOffender(anchorM), {
      until: () => findViolations().length > 0,
      timeoutSec: 180,
    });
  });

  test('is recorded', () => {
    expect(getFineRuleIds(simulation)).toContain(fineRuleId);
  });

  test('can be retried, and the lawful driver passes the retry', () => {
    expect(auditLawfulRun(createRetryRun(findViolations()[0].situation))).toEqual([]);
  });
});

test('the cases above include every offence that a scenario checks', () => {
  const checkedIds = buildEverySign()
    .flatMap(getOffences)
    .map(({ fineRuleId }) => fineRuleId);

  expect(
    difference(
      uniq(checkedIds),
      OFFENCES.map(([fineRuleId]) => fineRuleId),
    ),
  ).toEqual([]);
});

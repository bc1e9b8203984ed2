import { closedArm, closedRoad } from './exits/closedRoad';
import { guidedJunction } from './exits/guidedJunction';
import { interchange } from './exits/interchange';
import { openSideRoad } from './exits/openSideRoad';
import { permittedExit } from './exits/permittedExit';
import { turnBan } from './exits/turnBan';
import { uTurn } from './exits/uTurn';
import { expresswayEnd } from './expressway/expresswayEnd';
import { expresswayEntry } from './expressway/expresswayEntry';
import { expresswayExit } from './expressway/expresswayExit';
import { joiningLane } from './expressway/joiningLane';
import { carRoad } from './lanes/carRoad';
import { dividedRoad } from './lanes/dividedRoad';
import { followingGap } from './lanes/followingGap';
import { laneArrows } from './lanes/laneArrows';
import { laneBoard } from './lanes/laneBoard';
import { laneCount, leftNarrowing } from './lanes/laneCount';
import { obstacle } from './lanes/obstacle';
import { oneWayRoad } from './lanes/oneWayRoad';
import { overtaking } from './lanes/overtaking';
import { roadworks } from './lanes/roadworks';
import { solidLines } from './lanes/solidLines';
import { vehicleLanes } from './lanes/vehicleLanes';
import { equalJunction } from './priority/equalJunction';
import { leftTurn } from './priority/leftTurn';
import { minorRoad } from './priority/minorRoad';
import { narrowBridge } from './priority/narrowBridge';
import { pedestrianCrossing } from './priority/pedestrianCrossing';
import { priorityRoad } from './priority/priorityRoad';
import { roundabout } from './priority/roundabout';
import { stopSign } from './priority/stopSign';
import { trafficLight } from './priority/trafficLight';
import { bend } from './roadside/bend';
import { hazard } from './roadside/hazard';
import { notice } from './roadside/notice';
import { restriction } from './roadside/restriction';
import { service } from './roadside/service';
import { finish } from './route/finish';
import { openRoad } from './route/openRoad';
import { settingChange } from './route/settingChange';
import { retryStart, start } from './route/start';
import type { Scenario } from './scenario';
import { builtUpEnd } from './speed/builtUpEnd';
import { builtUpStart } from './speed/builtUpStart';
import { endOfLimit } from './speed/endOfLimit';
import { laneLimits } from './speed/laneLimits';
import { endOfMinimumSpeed, minimumSpeed } from './speed/minimumSpeed';
import { nightLimit } from './speed/nightLimit';
import { speedLimit } from './speed/speedLimit';
import { speedZone } from './speed/speedZone';
import { checkpoint } from './stopping/checkpoint';
import { parkTask, stopTask } from './stopping/kerbTasks';
import { gatedRailway } from './structures/gatedRailway';
import { openRailway } from './structures/openRailway';
import { toll } from './structures/toll';
import { tunnel } from './structures/tunnel';

/** Saved mistakes refer to these names, so renaming one needs a migration. */
export const SCENARIOS: Record<string, Scenario> = {
  bend,
  builtUpEnd,
  builtUpStart,
  carRoad,
  checkpoint,
  closedArm,
  closedRoad,
  dividedRoad,
  endOfLimit,
  endOfMinimumSpeed,
  equalJunction,
  expresswayEnd,
  expresswayEntry,
  expresswayExit,
  finish,
  followingGap,
  gatedRailway,
  guidedJunction,
  hazard,
  interchange,
  joiningLane,
  laneArrows,
  laneBoard,
  laneCount,
  laneLimits,
  leftNarrowing,
  leftTurn,
  minimumSpeed,
  minorRoad,
  narrowBridge,
  nightLimit,
  notice,
  obstacle,
  oneWayRoad,
  openRailway,
  openRoad,
  openSideRoad,
  overtaking,
  parkTask,
  pedestrianCrossing,
  permittedExit,
  priorityRoad,
  restriction,
  roadworks,
  roundabout,
  service,
  settingChange,
  solidLines,
  speedLimit,
  speedZone,
  start,
  retryStart,
  stopSign,
  stopTask,
  toll,
  trafficLight,
  tunnel,
  turnBan,
  uTurn,
  vehicleLanes,
};

const scenarioNamesBySignId = new Map(
  Object.entries(SCENARIOS).flatMap(([name, { signs }]) =>
    Object.keys(signs).map((signId) => [signId, name] as const),
  ),
);

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new RangeError(`name must be a key of SCENARIOS, received ${name}`);
  return scenario;
}

/** Returns the name of the scenario whose table holds `signId`. */
export function getSignScenarioName(signId: string): string {
  const name = scenarioNamesBySignId.get(signId);
  if (!name) throw new RangeError(`signId must be in a scenario's sign table, received ${signId}`);
  return name;
}

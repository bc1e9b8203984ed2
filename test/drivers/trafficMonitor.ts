// Watches a run for anything that a player would see as a fault of the other road users.
import { DIMENSIONS } from '../../src/simulation/dimensions';
import type { RoadUser, Simulation } from '../../src/simulation/types';
import { isInView } from '../../src/simulation/view';
import { createTrafficLawCheck } from './trafficLaw';

const CONDUCT_INTERVAL_STEPS = 4;
// More than any road user covers in one step.
const MAX_STEP_M = 0.8;
// Half the diagonals of the two longest road users.
const MAX_CONTACT_RANGE_M = 15;

interface TrafficMonitor {
  /** One description for each fault and road user. */
  faults: string[];
  onStep: (simulation: Simulation) => void;
}

/** Returns true where the body of `other` lies wholly beside, ahead of or behind that of `user`. */
function isOutsideBody(user: RoadUser, other: RoadUser): boolean {
  const { x, z, yawRad } = user.pose;
  const eastM = other.pose.x - x;
  const northM = other.pose.z - z;
  const sin = Math.sin(yawRad);
  const cos = Math.cos(yawRad);
  const absoluteCos = Math.abs(Math.cos(other.pose.yawRad - yawRad));
  const absoluteSin = Math.sqrt(1 - absoluteCos * absoluteCos);
  const { lengthM, widthM } = DIMENSIONS[other.kind];
  const body = DIMENSIONS[user.kind];
  return (
    2 * Math.abs(eastM * cos - northM * sin) >= body.widthM + widthM * absoluteCos + lengthM * absoluteSin ||
    2 * Math.abs(eastM * sin + northM * cos) >= body.lengthM + lengthM * absoluteCos + widthM * absoluteSin
  );
}

/** Tests the two oriented boxes for a separating axis. */
function areOverlapping(first: RoadUser, second: RoadUser): boolean {
  const eastM = second.pose.x - first.pose.x;
  const northM = second.pose.z - first.pose.z;
  if (eastM * eastM + northM * northM > MAX_CONTACT_RANGE_M * MAX_CONTACT_RANGE_M) return false;
  return !isOutsideBody(first, second) && !isOutsideBody(second, first);
}

function hasJumped({ pose, previousPose }: RoadUser): boolean {
  const eastM = pose.x - previousPose.x;
  const northM = pose.z - previousPose.z;
  return eastM * eastM + northM * northM > MAX_STEP_M * MAX_STEP_M;
}

function listRoadUsers({ car, vehicles, crossings }: Simulation): RoadUser[] {
  const users: RoadUser[] = [car, ...vehicles];
  for (const { members } of crossings) users.push(...members);
  return users;
}

export function createTrafficMonitor(simulation: Simulation): TrafficMonitor {
  const faults: string[] = [];
  const reportedKeys = new Set<string>();
  const findBreach = createTrafficLawCheck(simulation);
  let previousUsers = listRoadUsers(simulation);

  const reportFault = (description: string, ...users: RoadUser[]) => {
    const key = `${description}: ${users.map(({ kind, id }) => `${kind} ${id}`).join(', ')}`;
    if (reportedKeys.has(key)) return;
    reportedKeys.add(key);
    faults.push(`${key} (step ${simulation.stepCount}, ${simulation.situation.spec.request.scenario})`);
  };

  const reportVisible = (description: string, users: RoadUser[], others: RoadUser[]) => {
    for (const user of users) {
      const isMissing = !others.some(({ id }) => id === user.id);
      if (isMissing && isInView(simulation.car.pose, user.pose)) reportFault(description, user);
    }
  };

  const checkPresence = (users: RoadUser[]) => {
    if (users.length === previousUsers.length && users.every((user, index) => user === previousUsers[index]))
      return;
    reportVisible('appeared in view', users, previousUsers);
    reportVisible('vanished in view', previousUsers, users);
    previousUsers = users;
  };

  const checkConduct = (users: RoadUser[]) => {
    users.forEach((user, index) => {
      for (let otherIndex = 0; otherIndex < index; otherIndex++) {
        if (areOverlapping(users[otherIndex], user)) reportFault('overlap', users[otherIndex], user);
      }
    });
    for (const vehicle of simulation.vehicles) {
      const breach = findBreach(vehicle);
      if (breach) reportFault(breach, vehicle);
    }
  };

  const onStep = () => {
    const users = listRoadUsers(simulation);
    const jumpedUser = users.find(hasJumped);
    if (jumpedUser) reportFault('jumped', jumpedUser);
    checkPresence(users);
    if (simulation.stepCount % CONDUCT_INTERVAL_STEPS === 0) checkConduct(users);
  };
  return { faults, onStep };
}

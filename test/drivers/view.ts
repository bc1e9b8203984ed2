import type { Section } from '../../src/road/sectionTypes';
import { toMps } from '../../src/road/units';
import { canPark } from '../../src/simulation/directions';
import { isOnSameRoute } from '../../src/simulation/proximity';
import { getIntendedTurn, getSteeringAction } from '../../src/simulation/steering';
import type { ActiveCrossing, Car, Simulation, TrafficVehicle } from '../../src/simulation/types';
import {
  getDisplayedSpeed,
  getFront,
  getLaneChangeSide,
  getOccupiedLane,
} from '../../src/simulation/vehicle';
import { isInView, VIEW_DISTANCE_M } from '../../src/simulation/view';
import { getRoadView } from './roadView';
import type { CarView, CrossingUserView, DriverView, SignView, VehicleView, WorldView } from './types';

// A sign's face is legible much later than the road's shape is visible.
const MIN_READING_RANGE_M = 60;
const READING_SEC = 4;
/** A sign on a far corner of a junction is about this far beyond its line, however long the turn is. */
const CORNER_OFFSET_M = 15;
const MAX_CORNER_PATH_M = 40;

function getApparentDistance({ atM, arm }: SignView): number {
  return arm && atM - arm.lineM < MAX_CORNER_PATH_M ? Math.min(atM, arm.lineM + CORNER_OFFSET_M) : atM;
}

/** Oncoming traffic matters most to a car that is about to turn off its route. */
function isOnRoadAhead(car: Car, vehicle: TrafficVehicle): boolean {
  return vehicle.isOncoming ? vehicle.exit.direction === 'straight' : isOnSameRoute(car, vehicle);
}

function createVehicleView(vehicle: TrafficVehicle): VehicleView {
  const { distanceM, halfLengthM, isOncoming, speedKmh } = vehicle;
  return {
    distanceM,
    halfLengthM,
    isOncoming,
    lanes: [getOccupiedLane(vehicle), vehicle.lane],
    velocityKmh: isOncoming ? -speedKmh : speedKmh,
  };
}

function createCrossingUserViews(car: Car, { placement, members }: ActiveCrossing): CrossingUserView[] {
  const { origin, section } = placement;
  const sin = Math.sin(origin.yawRad);
  const cos = Math.cos(origin.yawRad);
  return members
    .filter(({ pose }) => isInView(car.pose, pose))
    .map(({ kind, pose }) => ({
      kind,
      atM: section.startM + (pose.x - origin.x) * sin + (pose.z - origin.z) * cos,
      lateralM: (pose.x - origin.x) * cos - (pose.z - origin.z) * sin,
      heading: Math.sin(pose.yawRad - origin.yawRad) > 0 ? 'right' : 'left',
    }));
}

function createWorldView({ car, road, lights, crossings, vehicles, direction }: Simulation): WorldView {
  const frontM = getFront(car);
  const horizonM = frontM + VIEW_DISTANCE_M;
  const readingHorizonM = frontM + Math.max(MIN_READING_RANGE_M, toMps(car.speedKmh) * READING_SEC);
  const nearCrossings = crossings.filter(
    ({ crossing }) => crossing.clearM > frontM && crossing.lineM < horizonM,
  );
  const world: WorldView = {
    isNight: road.isNight,
    sections: [],
    signs: [],
    lights: lights.filter(({ lineM }) => lineM < horizonM).map(({ lineM, color }) => ({ lineM, color })),
    railSignalsM: nearCrossings
      .filter(({ crossing, phase }) => crossing.members[0] === 'locomotive' && phase === 'crossing')
      .map(({ crossing }) => crossing.lineM),
    vehicles: vehicles
      .filter((vehicle) => isInView(car.pose, vehicle.pose) && isOnRoadAhead(car, vehicle))
      .map(createVehicleView),
    crossingUsers: nearCrossings.flatMap((active) => createCrossingUserViews(car, active)),
    direction,
  };
  let section: Section | null = car.placement.section;
  for (; section && section.startM < horizonM; section = section.next) {
    const roadView = getRoadView(section);
    world.sections.push(roadView.section);
    for (const sign of roadView.signs)
      if (getApparentDistance(sign) < readingHorizonM) world.signs.push(sign);
  }
  return world;
}

function createCarView(simulation: Simulation): CarView {
  const { car } = simulation;
  return {
    distanceM: car.distanceM,
    frontM: getFront(car),
    speedKmh: getDisplayedSpeed(car),
    lane: car.lane,
    isChangingLane: getLaneChangeSide(car) !== null,
    turn: getIntendedTurn(car),
    buttons: { left: getSteeringAction(car, 'left'), right: getSteeringAction(car, 'right') },
    canPark: canPark(simulation),
  };
}

export function createView(simulation: Simulation): DriverView {
  const { quiz } = simulation;
  return {
    car: createCarView(simulation),
    world: createWorldView(simulation),
    quizOptionSignIds: quiz && !quiz.answer ? quiz.optionSignIds : null,
  };
}

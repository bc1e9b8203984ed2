// Judges traffic by its movement alone, without the code that plans it.
import type { Section } from '../../src/road/sectionTypes';
import type { Check, VehicleKind } from '../../src/road/types';
import type { Simulation, TrafficVehicle } from '../../src/simulation/types';
import { getFront, getOccupiedLane, getRear } from '../../src/simulation/vehicle';

/** On an undivided road outside built-up areas (Circular 38/2024, Article 6). A median adds 10 km/h. */
const COUNTRY_MAX_KMH: Record<VehicleKind, number> = {
  car: 80,
  coach: 70,
  lorry: 70,
  bus: 60,
  motorbike: 60,
};
const STOP_RANGE_M = 15;
const FAR_LINE_OFFSET_M = 5;

interface Trace {
  isOncoming: boolean;
  frontM: number;
  lane: number;
  stoppedAtM: number;
}

function isSpeeding({ placement, kind, speedKmh, lane }: TrafficVehicle): boolean {
  const { setting, limit, medianM } = placement.section.profile;
  const isCountry = setting === 'rural' || setting === 'mountain';
  const kindMaxKmh = isCountry ? COUNTRY_MAX_KMH[kind] + (medianM > 0 ? 10 : 0) : Infinity;
  return Math.round(speedKmh) > Math.min(kindMaxKmh, limit.laneMaxKmh?.[lane] ?? limit.maxKmh);
}

function hasVerge({ profile, landmark, junction }: Section): boolean {
  return (profile.setting === 'rural' || profile.setting === 'mountain') && !landmark && !junction;
}

function breaksCheck(vehicle: TrafficVehicle, previous: Trace, check: Check): boolean {
  const frontM = getFront(vehicle);
  const lane = getOccupiedLane(vehicle);
  const hasCrossed = previous.frontM <= check.atM && frontM > check.atM;
  switch (check.kind) {
    case 'stopLine':
      return hasCrossed && previous.stoppedAtM < check.atM - STOP_RANGE_M;
    case 'junctionExit':
      return hasCrossed && vehicle.exit.direction in check.offences;
    case 'laneArrow':
      return (
        hasCrossed && !vehicle.placement.section.junction?.laneArrows?.[lane].includes(vehicle.exit.direction)
      );
    case 'requiredLane':
      return hasCrossed && lane !== check.lane && vehicle.placement.section.closedLanes.length > 0;
    case 'reservedLanes':
      return (
        frontM > check.atM &&
        frontM < check.endM &&
        check.lanes.includes(lane) &&
        !check.vehicleKinds.includes(vehicle.kind)
      );
    default:
      return false;
  }
}

function findForwardBreach(simulation: Simulation, vehicle: TrafficVehicle, previous: Trace): string | null {
  const { profile, strips, closedLanes } = vehicle.placement.section;
  const lane = getOccupiedLane(vehicle);
  const hasCrossed = (lineM: number) => previous.frontM <= lineM && getFront(vehicle) > lineM;
  if (simulation.lights.some(({ lineM, color }) => hasCrossed(lineM) && color !== 'green'))
    return 'ran a light';
  if (
    simulation.crossings.some(({ crossing, phase }) => hasCrossed(crossing.lineM) && phase === 'crossing')
  ) {
    return 'did not yield';
  }
  if (lane !== previous.lane && strips[0].hasSolidLaneLines) return 'crossed a solid line';
  if (closedLanes.includes(lane) && vehicle.speedKmh > 0) return 'drove in a closed lane';
  if (lane >= profile.lanes && !hasVerge(vehicle.placement.section)) return 'left the road';
  const brokenCheck = simulation.checks.find((check) => breaksCheck(vehicle, previous, check));
  return brokenCheck ? `broke ${brokenCheck.kind}` : null;
}

function findOncomingBreach({ lights }: Simulation, vehicle: TrafficVehicle, previous: Trace): string | null {
  const farLineM = vehicle.exit.clearM + FAR_LINE_OFFSET_M;
  if (previous.frontM < farLineM || getRear(vehicle) >= farLineM) return null;
  const light = lights.find(({ lineM }) => lineM === vehicle.placement.section.junction?.lineM);
  return light && light.color !== 'green' ? 'ran a light' : null;
}

/** Returns a function that describes the law that a vehicle has broken since its last call, if any. */
export function createTrafficLawCheck(simulation: Simulation): (vehicle: TrafficVehicle) => string | null {
  const traces = new WeakMap<TrafficVehicle, Trace>();
  return (vehicle) => {
    const previous = traces.get(vehicle);
    const frontM = vehicle.isOncoming ? getRear(vehicle) : getFront(vehicle);
    const stoppedAtM = vehicle.speedKmh < 1 ? frontM : (previous?.stoppedAtM ?? -Infinity);
    traces.set(vehicle, {
      isOncoming: vehicle.isOncoming,
      frontM,
      lane: getOccupiedLane(vehicle),
      stoppedAtM,
    });
    if (isSpeeding(vehicle)) return 'exceeded its limit';
    if (vehicle.kind === 'motorbike' && vehicle.placement.section.profile.setting === 'expressway')
      return 'entered an expressway';
    // The car's U-turn turns oncoming traffic into traffic ahead.
    if (previous?.isOncoming !== vehicle.isOncoming) return null;
    return (vehicle.isOncoming ? findOncomingBreach : findForwardBreach)(simulation, vehicle, previous);
  };
}

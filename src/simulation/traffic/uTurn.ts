import { getSectionEnd } from '../../road/placement';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront, setExit } from '../vehicle';
import { planSpeed } from './planning';

/** After the car's U-turn, the oncoming vehicles on the road that it came along are on its own route. */
export function joinUTurn(simulation: Simulation, vehicle: TrafficVehicle): void {
  const { car, vehicles } = simulation;
  const { section } = car.placement;
  const distanceM = getSectionEnd(section) - (vehicle.distanceM - section.startM);
  const isCommitted = section.junction !== null && getFront(car) > section.junction.lineM;
  if (!isCommitted || vehicle.placement !== car.placement || distanceM <= car.exit.clearM) return;

  vehicle.isOncoming = false;
  vehicle.script = null;
  vehicle.distanceM = distanceM;
  vehicle.lane = -1 - vehicle.lane;
  vehicle.lateralM = vehicle.targetLateralM = -section.profile.medianM - vehicle.lateralM;
  setExit(vehicle, car.exit);
  for (const other of vehicles) {
    if (other === vehicle || other.leader === vehicle) planSpeed(simulation, other);
  }
}

import type { Side } from '../../src/simulation/types';
import { createConstantSpeedDriver, createLawfulDriver, createSignIgnoringDriver } from '../drivers/drivers';
import { choosePedal } from '../drivers/speedPlan';
import type { Driver } from '../drivers/types';

/** Creates a driver that commits an offence. Each `offsetM` counts from the scenario's decisive point. */
export type Offender = (anchorM: number) => Driver;

export const ignoreSigns: Offender = createSignIgnoringDriver;

export function keepSpeed(speedKmh: number): Offender {
  return () => createConstantSpeedDriver(speedKmh);
}

/** Drives lawfully up to `offsetM`, and from there steers lawfully at `speedKmh`. */
export function changeSpeedAt(offsetM: number, speedKmh: number): Offender {
  return (anchorM) => {
    const driver = createLawfulDriver();
    return (view) => {
      const controls = driver(view);
      const { frontM, speedKmh: currentKmh } = view.car;
      return frontM < anchorM + offsetM
        ? controls
        : { ...controls, pedal: choosePedal(currentKmh, speedKmh) };
    };
  };
}

/** Holds `speedKmh`, and from `offsetM` presses one lane button until the car obeys it. */
export function pressAt(offsetM: number, side: Side, speedKmh: number): Offender {
  return (anchorM) => {
    const driver = createConstantSpeedDriver(speedKmh);
    let hasSteered = false;
    return (view) => {
      const { frontM, isChangingLane, turn } = view.car;
      hasSteered ||= isChangingLane || turn !== null;
      return { ...driver(view), press: frontM > anchorM + offsetM && !hasSteered ? side : null };
    };
  };
}

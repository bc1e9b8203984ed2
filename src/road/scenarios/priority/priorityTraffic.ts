import type { ScenarioRequest } from '../../../content/levelTypes';
import { addCrossTraffic } from '../../layout/crossings';
import type { JunctionSection } from '../../layout/junction';
import type { Turn } from '../../layout/junctionApproach';
import type { Layout } from '../../layout/layout';
import type { Offence } from '../../types';

const VEHICLE_COUNT = 3;

interface PriorityTrafficOptions extends Pick<ScenarioRequest, 'variant'> {
  fromSide: Turn;
  offence: Offence;
}

/** Adds cross traffic to which the player must yield, unless the variant is `clear`. */
export function addPriorityTraffic(
  layout: Layout,
  section: JunctionSection,
  { variant, fromSide, offence }: PriorityTrafficOptions,
): void {
  if (variant === 'clear') return;
  addCrossTraffic(layout, section, { fromSide, vehicleCount: VEHICLE_COUNT });
  layout.checks.push({ kind: 'yield', atM: section.junction.lineM, offence });
}

import type { RequiredAction, RoadEventType, ScenarioRequest } from '../../content/levelTypes';
import type { Setting } from '../../content/types';
import type { Layout } from '../layout/layout';
import type { SignFace } from '../sectionTypes';

export const BUILT_UP: Setting[] = ['city', 'suburb'];
export const OUTSKIRTS: Setting[] = ['suburb', 'rural'];
export const COUNTRY: Setting[] = ['rural', 'mountain'];
export const LOWLAND: Setting[] = ['city', 'suburb', 'rural'];
export const OFF_EXPRESSWAY: Setting[] = [...BUILT_UP, ...COUNTRY];
export const ANY_EXIT: RequiredAction[] = ['none', 'turnLeft', 'turnRight'];

/** The roads on which a scenario may start. An absent field allows any value. */
export interface RoadFit {
  /** The most fitting one first. */
  settings?: readonly Setting[];
  lanes?: number[];
  maxKmh?: number;
}

/** One row of a scenario's sign table. Its `RoadFit` fields replace the scenario's. */
export interface SignRow extends RoadFit {
  /** The whole stack, where the sign has a parent, a plate or a value. */
  faces?: SignFace[];
  /** The look-alike that Endless posts at the other place. */
  decoySignId?: string;
}

/** The one place that knows what a sign means on the road: its geometry, its traffic and what is judged. */
export interface Scenario {
  eventType: RoadEventType;
  fit: RoadFit;
  /** The signs that generated roads show through this scenario. Every sign is in exactly one table. */
  signs: Record<string, SignRow>;
  /** The values of `requiredAction` that generated roads pick from. */
  actions?: RequiredAction[];
  changesSetting?: boolean;
  /** Lays the scenario out and returns its decisive point. */
  build(layout: Layout, request: ScenarioRequest): number;
}

export function createRequest(scenario: string, fields: Partial<ScenarioRequest> = {}): ScenarioRequest {
  return {
    scenario,
    signId: null,
    requiredLane: null,
    requiredAction: 'none',
    quiz: false,
    voiceText: null,
    ...fields,
  };
}

/** Returns the row of `signId`, with `faces` filled in. */
export function getSignRow<Row extends SignRow>(
  table: Record<string, Row>,
  signId: string | null,
): Row & { faces: SignFace[] } {
  if (signId === null || !(signId in table)) {
    throw new RangeError(`signId must be one of ${Object.keys(table).join(', ')}, received ${signId}`);
  }
  const row = table[signId];
  return { ...row, faces: row.faces ?? [{ signId }] };
}

/** Returns the faces of a sign that the scenario can do without. */
export function getOptionalFaces(table: Record<string, SignRow>, signId: string | null): SignFace[] {
  return signId === null ? [] : getSignRow(table, signId).faces;
}

/** Orders a scenario's two places by the variant, `bannedFirst` or `allowedFirst`, or else by the seed. */
export function orderPlaces<Place>(
  { random }: Layout,
  { variant }: ScenarioRequest,
  { banned, allowed }: { banned: Place; allowed: Place },
): Place[] {
  const isBannedFirst = variant === undefined ? random() < 0.5 : variant === 'bannedFirst';
  return isBannedFirst ? [banned, allowed] : [allowed, banned];
}

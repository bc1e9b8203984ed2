/** Covers the whole length of its section. Only a tunnel, a drop and a cliff may lie on a bend. */
type ExtendedLandmark =
  | 'tunnel'
  | 'bridge'
  | 'narrowBridge'
  | 'temporaryBridge'
  | 'drawbridge'
  | 'archBridge'
  | 'ford'
  | 'potholes'
  | 'wetSurface'
  | 'gravel'
  | 'parkingBay'
  | 'dropLeft'
  | 'dropRight'
  | 'cliffLeft'
  | 'cliffRight';

/** Crosses the road at the middle of a straight section. */
type CrossingLandmark =
  | 'gatedRailway'
  | 'openRailway'
  | 'doubleRailway'
  | 'obliqueRailway'
  | 'tollStation'
  | 'overpass'
  | 'footbridge'
  | 'archway'
  | 'heightBarrier'
  | 'powerLine'
  | 'speedHump';

/** Stands on the right of the road at the middle of a straight section, which is at least 45 m long. */
type RoadsideLandmark =
  | 'school'
  | 'market'
  | 'hospital'
  | 'fuelStation'
  | 'garage'
  | 'hotel'
  | 'restArea'
  | 'busStop'
  | 'checkpoint'
  | 'pedestrianUnderpass'
  | 'pagoda'
  | 'campsite'
  | 'ferryLanding'
  | 'airfield'
  | 'windsock'
  | 'cattle'
  | 'deer';

/** The thing that a sign announces, so that the sign tells the truth. */
export type Landmark = ExtendedLandmark | CrossingLandmark | RoadsideLandmark;

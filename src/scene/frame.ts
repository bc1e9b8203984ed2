import type { SkCanvas } from '@shopify/react-native-skia';

import type { Simulation } from '../simulation/types';
import type { Camera } from './camera';
import type { Resources } from './graphics/resources';
import type { View } from './viewport';

/** Everything that drawing one frame needs. */
export interface Frame {
  canvas: SkCanvas;
  resources: Resources;
  view: View;
  camera: Camera;
  simulation: Simulation;
  /** Drives animations. It stands still while the game is paused. */
  timeSec: number;
  hasDecorations: boolean;
  /** The factor for every entry of a perspective matrix, which positions the backend's near plane. */
  clipScale: number;
  /** Changes with the scene, the quality and each sweep of the pictures, which may be kept while it lasts. */
  cacheEpoch: symbol;
}

import type { Viewpoint } from '../camera';
import type { Frame } from '../frame';
import { PICTURE_OFFSET_M } from '../graphics/resources';
import { CAMERA_HEIGHT_M, FOCAL_LENGTH } from '../viewport';
import { GROUND_LAYERS } from './types';
import type { VisiblePart } from './world';

function getGroundMatrix({ x, z, sin, cos }: Viewpoint, clipScale: number): number[] {
  const originX = -PICTURE_OFFSET_M - x;
  const originZ = -PICTURE_OFFSET_M - z;
  const focalLength = FOCAL_LENGTH * clipScale;
  // prettier-ignore
  return [
    focalLength * cos, -focalLength * sin, focalLength * (originX * cos - originZ * sin),
    0, 0, focalLength * CAMERA_HEIGHT_M,
    clipScale * sin, clipScale * cos, clipScale * (originX * sin + originZ * cos),
  ];
}

export function drawGround({ canvas, clipScale }: Frame, parts: VisiblePart[]): void {
  const matrices: number[][] = [];
  for (let layerIndex = 0; layerIndex < GROUND_LAYERS.length; layerIndex++) {
    for (let partIndex = 0; partIndex < parts.length; partIndex++) {
      const { layers, viewpoint } = parts[partIndex];
      const pictures = layers[layerIndex];
      const pictureCount = pictures.length;
      if (pictureCount === 0) continue;
      canvas.save();
      canvas.concat((matrices[partIndex] ??= getGroundMatrix(viewpoint, clipScale)));
      for (let index = 0; index < pictureCount; index++) canvas.drawPicture(pictures[index]);
      canvas.restore();
    }
  }
}

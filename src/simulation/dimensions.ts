import type { RoadUserKind } from '../road/types';

export const DIMENSIONS: Record<RoadUserKind, { lengthM: number; widthM: number }> = {
  car: { lengthM: 4.3, widthM: 1.8 },
  motorbike: { lengthM: 2, widthM: 0.8 },
  bus: { lengthM: 9.5, widthM: 2.4 },
  coach: { lengthM: 11, widthM: 2.5 },
  lorry: { lengthM: 7.5, widthM: 2.3 },
  pedestrian: { lengthM: 0.5, widthM: 0.5 },
  locomotive: { lengthM: 14.4, widthM: 2.9 },
  carriage: { lengthM: 14.4, widthM: 2.9 },
};

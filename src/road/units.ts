const KMH_PER_MPS = 3.6;

export function toMps(speedKmh: number): number {
  return speedKmh / KMH_PER_MPS;
}

export function toKmh(speedMps: number): number {
  return speedMps * KMH_PER_MPS;
}

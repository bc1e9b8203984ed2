import type { Stretch } from '../world/types';

interface Repetition {
  index: number;
  alongM: number;
}

/** Exact on a section's first strip. Every other strip counts from the start of the section too. */
export function getRouteDistance({ section, startM }: Stretch, alongM = 0): number {
  return section.startM + startM + alongM;
}

/** For something that stands at `firstM` and then every `spacingM`, returns the one on `stretch`, if any. */
export function findRepetition(
  stretch: Stretch,
  { firstM, spacingM }: { firstM: number; spacingM: number },
): Repetition | null {
  const startM = getRouteDistance(stretch) - firstM;
  const index = Math.max(0, Math.ceil(startM / spacingM));
  const alongM = index * spacingM - startM;
  return alongM < stretch.lengthM ? { index, alongM } : null;
}

import type { Artwork, ArtworkCatalog } from './types';

/** Returns one `<signId>_<speedKmh>` entry for each of `speedsKmh`. */
export function createSpeedVariants(
  signId: string,
  speedsKmh: number[],
  createArtwork: (speedKmh: number) => Artwork,
): ArtworkCatalog {
  return Object.fromEntries(
    speedsKmh.map((speedKmh) => [`${signId}_${speedKmh}`, () => createArtwork(speedKmh)]),
  );
}

/** Returns the handbook's entry, which states `figureM`, and the `<signId>_<postedM>` entry that the road posts. */
export function createDistanceVariants(
  signId: string,
  { figureM, postedM }: { figureM: number; postedM: number },
  createArtwork: (distanceM: number) => Artwork,
): ArtworkCatalog {
  return {
    [signId]: () => createArtwork(figureM),
    [`${signId}_${postedM}`]: () => createArtwork(postedM),
  };
}

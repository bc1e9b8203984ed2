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

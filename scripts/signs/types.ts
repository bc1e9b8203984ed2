/** SVG markup without an enclosing `<svg>` element. */
export type Markup = string;

/** A drawing in its own units, with the origin at the top left. The long side is 384 units. */
export interface Artwork {
  width: number;
  height: number;
  layers: Markup[];
}

/** Keyed by sign id, or by `<id>_<variant>` for a sign that carries another value than its handbook image. */
export type ArtworkCatalog = Record<string, () => Artwork>;

export interface PictogramColors {
  color: string;
  /** Fills windows and other openings. When omitted, the layers beneath show through them. */
  backgroundColor?: string;
}

/** Draws a symbol in its own box, with the origin at the top left. */
export type Pictogram = (colors: PictogramColors) => Markup;

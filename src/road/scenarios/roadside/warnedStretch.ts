import { addRunOut } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { getEndOfLimitFaces, getReducedMaximum, updateLimit } from '../../layout/limits';
import { addSign, postSign } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import { createSpeedFace, getLimitFaces, isDefaultLimit } from '../../speedLimits';

interface WarnedStretchOptions {
  faces: SignFace[];
  /** `limited` puts a lower P.127 above the warning, which holds to the end of the stretch. */
  variant?: string;
  addStretch(): void;
}

/** Adds a warning and the stretch that it warns of, and returns where the warning stands. */
export function addWarnedStretch(
  layout: Layout,
  { faces, variant, addStretch }: WarnedStretchOptions,
): number {
  if (variant !== 'limited') {
    const signM = addSign(layout, faces);
    addStretch();
    return signM;
  }
  const { limit } = layout.profile;
  const maxKmh = getReducedMaximum(layout);
  const sign = createSpeedFace('p127', maxKmh);
  const signM = addSign(layout, [sign, ...faces]);
  updateLimit(layout, { maxKmh, sign });
  addStretch();
  addRunOut(layout);
  postSign(layout, isDefaultLimit(limit) ? getEndOfLimitFaces(layout) : getLimitFaces(limit));
  updateLimit(layout, limit);
  addRunOut(layout);
  return signM;
}

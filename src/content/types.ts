export const SIGN_GROUPS = ['prohibitory', 'mandatory', 'warning', 'guidance', 'auxiliary'] as const;
export type SignGroup = (typeof SIGN_GROUPS)[number];

export const SETTINGS = ['city', 'suburb', 'rural', 'mountain', 'expressway'] as const;
export type Setting = (typeof SETTINGS)[number];

export const MAX_LICENCE_POINTS = 12;

export interface Sign {
  /** The lower-case code without punctuation: `R.E,9a` is `re9a`. */
  id: string;
  code: string;
  group: SignGroup;
  nameVi: string;
  /** At most 40 characters, for quiz options. */
  shortNameVi: string;
  /** Everyday names that drivers use, for search. */
  aliasesVi: string[];
  /** Its first sentence stands alone as the one-line meaning. */
  meaningVi: string;
  responseVi: string;
  /** Relative to assets/. */
  imageAsset: string;
  fineIds: string[];
  /** False where the sign addresses only other road users. */
  bindsPrivateCar: boolean;
  confusableSignIds: string[];
}

export interface LookAlikePair {
  signIds: [string, string];
  differenceVi: string;
}

export interface FineRule {
  /** Equal to `violationKey`. */
  id: string;
  violationKey: string;
  vehicle: 'car';
  titleVi: string;
  titleEn: string;
  descriptionVi: string;
  correctHandlingVi: string;
  correctHandlingEn: string;
  fineMinVnd: number;
  fineMaxVnd: number;
  pointsDeducted: number;
  /** Minimum and maximum. A suspension replaces the points deduction. */
  licenceSuspensionMonths: [number, number] | null;
  decreeRef: string;
  /** `interpreted` where the decree does not name the conduct and choosing the provision needed judgement. */
  basis: 'explicit' | 'interpreted';
}

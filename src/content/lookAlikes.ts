import lookAlikePairs from '../../content/lookAlikes.json';
import { getSign } from './signs';
import type { LookAlikePair, Sign } from './types';

export interface LookAlike {
  sign: Sign;
  differenceVi: string;
}

export function getLookAlikes(signId: string): LookAlike[] {
  return (lookAlikePairs as LookAlikePair[])
    .filter(({ signIds }) => signIds.includes(signId))
    .map(({ signIds: [firstId, secondId], differenceVi }) => ({
      sign: getSign(firstId === signId ? secondId : firstId),
      differenceVi,
    }));
}

import groupBy from 'lodash/groupBy';

import auxiliary from '../../content/signs/auxiliary.json';
import guidance from '../../content/signs/guidance.json';
import mandatory from '../../content/signs/mandatory.json';
import prohibitory from '../../content/signs/prohibitory.json';
import warning from '../../content/signs/warning.json';
import type { Sign, SignGroup } from './types';

export const SIGNS = [...prohibitory, ...mandatory, ...warning, ...guidance, ...auxiliary] as Sign[];

const signsById = new Map(SIGNS.map((sign) => [sign.id, sign]));
const signsByGroup = groupBy(SIGNS, 'group');

export function getSign(signId: string): Sign {
  const sign = signsById.get(signId);
  if (!sign) throw new RangeError(`signId must be the id of a bundled sign, received ${signId}`);
  return sign;
}

export function getSignsInGroup(group: SignGroup): Sign[] {
  return signsByGroup[group];
}

/** Returns the first sentence of `meaningVi`, with its full stop. */
export function getOneLineMeaning(sign: Sign): string {
  const endIndex = sign.meaningVi.indexOf('. ');
  return endIndex === -1 ? sign.meaningVi : sign.meaningVi.slice(0, endIndex + 1);
}

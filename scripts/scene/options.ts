import { parseArgs } from 'node:util';

import mapValues from 'lodash/mapValues';

import type { DriveSpec } from './drives';

type OptionValue = string | number | boolean;

const DRIVE_OPTION_TYPES: Record<keyof DriveSpec, string> = {
  level: 'number',
  endless: 'boolean',
  practice: 'number',
  scenario: 'string',
  sign: 'string',
  variant: 'string',
  value: 'number',
  landmark: 'string',
  length: 'number',
  turn: 'number',
  setting: 'string',
  lanes: 'number',
  speed: 'number',
  night: 'boolean',
  lane: 'number',
  exit: 'string',
  seed: 'number',
};

/** Parses the options that select a drive, and one more for each of `defaults`. */
export function parseOptions<Defaults extends Record<string, OptionValue>>(
  defaults: Defaults,
): DriveSpec & Defaults {
  const types: Record<string, string> = {
    ...DRIVE_OPTION_TYPES,
    ...mapValues(defaults, (value) => typeof value),
  };
  const { values } = parseArgs({
    options: mapValues(types, (type) => ({ type: type === 'boolean' ? 'boolean' : 'string' }) as const),
  });
  return {
    ...defaults,
    ...mapValues(values, (value, name) => (types[name] === 'number' ? Number(value) : value)),
  };
}

import fs from 'node:fs';
import path from 'node:path';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { listBundledPackageDirectories } from './exportedBundles';

/** "Copyright and related rights" starts a sentence of the CC0 waiver, not a notice. */
const COPYRIGHT_PATTERN = /Copyright (?!and ).*/g;
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

interface Component {
  name: string;
  licenceId: string;
  copyright: string;
}

/** Fonts and engines that ship inside a package under a notice of their own. */
const EMBEDDED_COMPONENTS: Component[] = [
  {
    name: 'Plus Jakarta Sans',
    licenceId: 'OFL-1.1',
    copyright:
      'Copyright 2020 The Plus Jakarta Sans Project Authors (https://github.com/tokotype/PlusJakartaSans)',
  },
  { name: 'Ionicons', licenceId: 'MIT', copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)' },
  { name: 'Hermes', licenceId: 'MIT', copyright: META_COPYRIGHT },
  { name: 'Skia', licenceId: 'BSD-3-Clause', copyright: 'Copyright 2011 Google Inc.' },
];

/** For packages that are published without a licence file, by scope or name. */
const MISSING_COPYRIGHTS: Partial<Record<string, string>> = {
  '@react-native': META_COPYRIGHT,
  'metro-runtime': META_COPYRIGHT,
  'fast-base64-decode': 'Copyright (c) Linus Unnebäck',
  'gifted-charts-core': 'Copyright (c) Abhinandan Kushwaha',
};

function findCopyright(packageDirectory: string): string | undefined {
  const fileName = fs.readdirSync(packageDirectory).find((name) => /^licen[cs]e(\.|$)/i.test(name));
  if (!fileName) return undefined;
  return fs.readFileSync(path.join(packageDirectory, fileName), 'utf8').match(COPYRIGHT_PATTERN)?.join('\n');
}

function readComponent(packageDirectory: string): Component {
  const { name, license } = JSON.parse(fs.readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
  const copyright = findCopyright(packageDirectory) ?? MISSING_COPYRIGHTS[name.split('/')[0]];
  if (!copyright) throw new Error(`Package ${name} has no copyright notice; add it to MISSING_COPYRIGHTS`);
  // A font package names the licence of its code first.
  return { name, licenceId: license.split(' AND ')[0], copyright };
}

/** Returns the copyright notices of the exported bundles by SPDX licence id, each with what it covers. */
export function collectNotices() {
  const packages = listBundledPackageDirectories().map(readComponent);
  const components = sortBy([...EMBEDDED_COMPONENTS, ...packages], ({ name }) =>
    name.replace('@', '').toLowerCase(),
  );
  return mapValues(groupBy(components, 'licenceId'), (licensedComponents) =>
    Object.entries(groupBy(licensedComponents, 'copyright')).map(([copyright, coveredComponents]) => ({
      names: uniq(coveredComponents.map(({ name }) => name)),
      copyright,
    })),
  );
}

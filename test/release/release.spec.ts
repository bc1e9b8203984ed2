// Checks what a store build is made from: the exported bundles and the output of `expo prebuild`.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import notices from '../../content/notices.generated.json';
import { collectNotices } from '../../scripts/release/collectNotices';
import {
  getExportSizeMb,
  listBundledPackageDirectories,
  listBundledPaths,
} from '../../scripts/release/exportedBundles';
import { generateNativeConfiguration } from './nativeConfiguration';

const { mainManifest, releaseManifest, infoPlist } = generateNativeConfiguration();

/** Gradle merges these into the app's manifest. */
function readLibraryManifests(): string[] {
  return listBundledPackageDirectories()
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((filePath) => fs.existsSync(filePath))
    .map((filePath) => fs.readFileSync(filePath, 'utf8'));
}

test('an Android release requests no permission but VIBRATE', () => {
  const manifests = [mainManifest, releaseManifest, ...readLibraryManifests()].join('\n');

  const namedPermissions = uniq(manifests.match(/permission\.\w+/g));
  const removedPermissions = manifests.match(/permission\.\w+(?=" tools:node="remove")/g);

  assert.deepEqual(difference(namedPermissions, removedPermissions), ['permission.VIBRATE']);
});

test('Android does not back the saved data up', () => {
  assert.match(mainManifest, /android:allowBackup="false"/);
});

test('iOS has no usage description', () => {
  assert.doesNotMatch(infoPlist, /UsageDescription/);
});

test('the phone bundles hold no development code', () => {
  const rootEntries = listBundledPaths()
    .filter((modulePath) => modulePath.startsWith('/'))
    .map((modulePath) => modulePath.split('/')[1]);

  assert.deepEqual(uniq(rootEntries).sort(), ['assets', 'index.ts', 'node_modules', 'src']);
});

test('the Android export, assets included, is at most 25 MB', (context) => {
  const sizeMb = getExportSizeMb('android');

  context.diagnostic(`${sizeMb.toFixed(1)} MB`);
  assert.ok(sizeMb <= 25);
});

test('the Licences page has a notice for every bundled package', () => {
  assert.deepEqual(notices, collectNotices(), 'notices.generated.json is outdated; run `npm run notices`');
});

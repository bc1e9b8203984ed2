// Reads the output of `expo export --source-maps`.
import fs from 'node:fs';
import path from 'node:path';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

const EXPORT_DIRECTORY = 'dist';
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;

type Platform = 'android' | 'ios';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readExportedJson(filePath: string) {
  return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function readFilesByPlatform(): Record<Platform, PlatformFiles> {
  return readExportedJson('metadata.json').fileMetadata;
}

/** Returns the modules of both phone bundles, as paths from the project root with a leading slash. */
export function listBundledPaths(): string[] {
  return uniq(
    Object.values(readFilesByPlatform()).flatMap(({ bundle }) => readExportedJson(`${bundle}.map`).sources),
  );
}

export function listBundledPackageDirectories(): string[] {
  return uniq(
    compact(listBundledPaths().map((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[1])),
  );
}

export function getExportSizeMb(platform: Platform): number {
  const { bundle, assets } = readFilesByPlatform()[platform];
  const filePaths = uniq([bundle, ...assets.map((asset) => asset.path)]);
  return sumBy(filePaths, (filePath) => fs.statSync(path.join(EXPORT_DIRECTORY, filePath)).size) / 1e6;
}

import { rmSync } from 'node:fs';
import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';

const BUNDLE_DIRECTORY = 'artifacts/scene';

interface Bundle {
  bundlePath: string;
  /** By asset id, relative to the project's root. */
  assetPaths: string[];
}

/** Bundles `entryPath`. As in Metro, `require` of an image returns a numeric asset id. */
export async function createBundle(entryPath: string, options: BuildOptions): Promise<Bundle> {
  const assetPaths: string[] = [];
  const bundlePath = `${BUNDLE_DIRECTORY}/${path.parse(entryPath).name}-${process.pid}.js`;
  const loadAsset = ({ path: assetPath }: { path: string }) => ({
    contents: `module.exports = ${assetPaths.push(path.relative('.', assetPath)) - 1};`,
  });
  await build({
    ...options,
    entryPoints: [entryPath],
    outfile: bundlePath,
    bundle: true,
    logLevel: 'error',
    plugins: [{ name: 'assets', setup: ({ onLoad }) => onLoad({ filter: /\.(png|webp)$/ }, loadAsset) }],
  });
  process.once('exit', () => rmSync(bundlePath, { force: true }));
  return { bundlePath, assetPaths };
}

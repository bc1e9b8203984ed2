import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Runs `expo prebuild` on a copy, because it rewrites package.json and a developer's signed android/ directory. */
export function generateNativeConfiguration() {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'vung-lai-'));
  const readFile = (filePath: string) => fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
  try {
    for (const name of ['app.json', 'package.json', 'plugins', 'assets/app']) {
      fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });
    return {
      mainManifest: readFile('android/app/src/main/AndroidManifest.xml'),
      releaseManifest: readFile('android/app/src/release/AndroidManifest.xml'),
      infoPlist: readFile('ios/VngLi/Info.plist'),
    };
  } finally {
    fs.rmSync(projectDirectory, { recursive: true });
  }
}

import path from 'node:path';

import { serveDirectory } from '../../scripts/browser/serveDirectory';

/** Playwright's global set-up. Workers read the configuration again, after PREVIEW_URL is set. */
export default async function servePreview() {
  const server = await serveDirectory(path.join(__dirname, '../../dev/dist'));
  process.env.PREVIEW_URL = server.url;
  return () => server.close();
}

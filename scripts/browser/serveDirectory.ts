import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const HOST = '127.0.0.1';
/** Chromium detects the type of images and fonts from their content. */
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

/** Serves `directory` on a free loopback port. */
export async function serveDirectory(directory: string): Promise<{ url: string; close: () => void }> {
  const server = createServer(async (request, response) => {
    // URL parsing resolves `..` segments, so the path cannot leave `directory`.
    const { pathname } = new URL(`http://${HOST}${request.url}`);
    const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
    try {
      const content = await readFile(filePath);
      response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
      response.end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, HOST), 'listening');
  return { url: `http://${HOST}:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}

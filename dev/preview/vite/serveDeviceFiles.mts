import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Connect, Plugin } from 'vite';

const FILE_PATH_PATTERN = /^\/device-files\/([0-9a-f-]{36})$/;

async function handleRequest(
  path: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.method === 'PUT') {
    await pipeline(request, createWriteStream(path));
  } else if (request.method === 'DELETE') {
    await rm(path, { force: true });
  } else if (existsSync(path)) {
    await pipeline(createReadStream(path), response, { end: false });
  } else {
    response.statusCode = 404;
  }
  response.end();
}

/**
 * The fake phone's file system, kept in `directory`. A picked image needs a
 * URI that outlives a reload, which a blob URL does not.
 */
export function serveDeviceFiles(directory: string): Plugin {
  async function addMiddleware(server: { middlewares: Connect.Server }) {
    await mkdir(directory, { recursive: true });
    server.middlewares.use((request, response, next) => {
      const fileName = request.url?.match(FILE_PATH_PATTERN)?.[1];
      if (fileName === undefined) {
        next();
      } else {
        handleRequest(join(directory, fileName), request, response).catch(next);
      }
    });
  }

  return {
    name: 'serve-device-files',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}

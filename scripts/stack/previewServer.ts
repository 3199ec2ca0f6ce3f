import http from 'node:http';

import sirv from 'sirv';

import { PREVIEW_EXPORT_DIRECTORY } from '../previewExport';
import { closeServer, listenOnFreePort, LOOPBACK_HOST } from './network';

export interface PreviewServer {
  origin: string;
  stop(): Promise<void>;
}

/** Serves the exported preview on a free port, and `apiUrl` to it at run time. */
export async function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  const serveFile = sirv(PREVIEW_EXPORT_DIRECTORY, { single: true, dev: true });
  const server = http.createServer((request, response) => {
    if (request.url === '/preview-config.json') {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify({ apiUrl }));
    } else {
      serveFile(request, response);
    }
  });

  async function stop(): Promise<void> {
    const closed = closeServer(server);
    server.closeAllConnections();
    await closed;
  }

  return { origin: `http://${LOOPBACK_HOST}:${await listenOnFreePort(server)}`, stop };
}

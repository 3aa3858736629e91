import { once } from 'node:events';
import { createServer, request as httpRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { afterThisTest } from './cleanUps.ts';

/** Decides what happens to one request. `forward` passes it on to the server. */
type Interceptor = (request: IncomingMessage, response: ServerResponse, forward: () => void) => void;

const passOn: Interceptor = (_request, _response, forward) => forward();

/** The link between one phone and the server, which a test can watch, cut or meddle with. */
export async function startNetwork(serverUrl: string) {
  const server = new URL(serverUrl);
  const sockets = new Set<Socket>();
  const watchers = new Set<(isConnected: boolean) => void>();
  const requests: { method?: string; path?: string; headers: IncomingMessage['headers'] }[] = [];
  let isConnected = true;
  let interceptor = passOn;

  const proxy = createServer((request, response) => {
    const { method, url: path, headers } = request;
    requests.push({ method, path, headers });

    interceptor(request, response, () => {
      const onward = httpRequest(
        { host: server.hostname, port: server.port, method, path, headers },
        (reply) => {
          reply
            .on('error', () => response.destroy())
            .pipe(response.writeHead(reply.statusCode, reply.headers));
        },
      );
      request.pipe(onward).on('error', () => response.destroy());
      response.on('close', () => {
        // After an early refusal, an unread body would hold up the next request on this connection.
        request.unpipe(onward).resume();
        onward.destroy();
      });
    });
  });

  proxy.on('upgrade', ({ url, headers }, socket) => {
    const onward = connect(Number(server.port), server.hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);

    onward.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, onward, socket, () => onward.destroy());
  });

  proxy.on('connection', (socket) => (isConnected ? sockets.add(socket) : socket.destroy()));

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function setConnected(connected: boolean) {
    isConnected = connected;
    if (!connected) dropConnections();
    for (const watcher of watchers) watcher(connected);
  }

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => {
    proxy.close();
    dropConnections();
  });

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    dropConnections,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),

    /** With no argument, requests pass untouched again. */
    intercept(next = passOn) {
      interceptor = next;
    },

    watch(watcher: (isConnected: boolean) => void) {
      watchers.add(watcher);
      watcher(isConnected);
      return () => void watchers.delete(watcher);
    },
  };
}

export type Network = Awaited<ReturnType<typeof startNetwork>>;

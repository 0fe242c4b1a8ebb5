import { once } from 'node:events';
import { createServer } from 'node:http';

/** Accepts every message as Kannel would, for runs that do not read SMS. */
export async function startSmsGateway() {
  const listener = createServer((_request, response) => response.writeHead(202).end()).listen(
    0,
    '127.0.0.1'
  );
  await once(listener, 'listening');
  return {
    url: `http://127.0.0.1:${listener.address().port}/cgi-bin/sendsms`,
    stop: () => listener.close().closeAllConnections(),
  };
}

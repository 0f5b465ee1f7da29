import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

export const loopbackHost = '127.0.0.1';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, loopbackHost);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function isListening(port: number, host = loopbackHost): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

import { WebSocket as WebSocketTransport } from 'engine.io-client';

import type { RealtimeEvent, RealtimePayload } from '../../src/services/realtime/createRealtime';

/** The part of the WebSocket interface that Engine.IO's transport uses. */
interface Connection {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  send: (frame: string) => void;
  close: () => void;
}

const OPEN_FRAME =
  '0{"sid":"E","upgrades":[],"pingInterval":25000,"pingTimeout":20000,"maxPayload":1000000}';

/** An in-memory WebSocket server that speaks Socket.IO's frames and emits events on demand. */
export function createSocketServer() {
  const connections = new Set<Connection>();
  const handshakes: Record<string, string>[] = [];
  const receivedEvents: string[] = [];
  let refusedToken: string | undefined;

  function sendFrame(connection: Connection, data: string) {
    void Promise.resolve().then(() => connection.onmessage?.({ data }));
  }

  function receiveFrame(connection: Connection, frame: string) {
    if (frame.startsWith('40')) {
      const credentials = JSON.parse(frame.slice(2) || '{}') as Record<string, string>;
      handshakes.push(credentials);
      const isRefused = refusedToken !== undefined && credentials.token === refusedToken;
      sendFrame(connection, isRefused ? '44{"message":"unauthorized"}' : '40{"sid":"S"}');
    } else if (frame.startsWith('42')) {
      receivedEvents.push(...(JSON.parse(frame.slice(2)) as string[]));
    }
  }

  class Transport extends WebSocketTransport {
    createSocket(): Connection {
      const connection: Connection = {
        send: frame => receiveFrame(connection, frame),
        close: () => void connections.delete(connection),
      };
      connections.add(connection);
      void Promise.resolve().then(() => connection.onopen?.());
      sendFrame(connection, OPEN_FRAME);
      return connection;
    }
  }

  return {
    Transport,
    /** The auth object of each connect packet. */
    handshakes,
    /** The names of the events that clients have sent. */
    receivedEvents,
    countConnections: () => connections.size,
    refuseToken: (token: string) => void (refusedToken = token),
    emit<Event extends RealtimeEvent>(event: Event, payload: RealtimePayload<Event>) {
      connections.forEach(connection =>
        sendFrame(connection, `42${JSON.stringify([event, payload])}`),
      );
    },
    dropConnections: () => connections.forEach(connection => connection.onclose?.()),
  };
}

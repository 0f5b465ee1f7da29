import { io, type ManagerOptions } from 'socket.io-client';
import type { z } from 'zod';

import { PROBE_INTERVAL_MS } from '../../config/network';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import {
  zHeartCountEvent,
  zNotification,
  zPost,
  zPostDeletedEvent,
  zReportStatusEvent,
} from '../api/generated/zod.gen';

const eventSchemas = {
  'post:new': zPost,
  'post:update': zPost,
  'post:delete': zPostDeletedEvent,
  'heart:count': zHeartCountEvent,
  'report:status': zReportStatusEvent,
  'notification:new': zNotification,
};

export type RealtimeEvent = keyof typeof eventSchemas;
export type RealtimePayload<Event extends RealtimeEvent> = z.infer<(typeof eventSchemas)[Event]>;

interface DeviceCredentials {
  deviceId: string;
  deviceSecret: string;
}

/** The app's one socket. It reconnects with backoff until `disconnect` is called. */
export interface Realtime {
  connect: () => void;
  disconnect: () => void;
  /** Repeats the handshake of a connected socket, after its credentials have changed. */
  reconnect: () => void;
  /** Binds the socket to a registered device, which `notification:new` needs. */
  setDevice: (credentials: DeviceCredentials) => void;
  /** An event whose payload does not match the contract is ignored. */
  onEvent: <Event extends RealtimeEvent>(
    event: Event,
    listener: (payload: RealtimePayload<Event>) => void,
  ) => Unsubscribe;
  /** Called after every handshake. Events sent before it were missed, so refetch here. */
  onConnect: (listener: () => void) => Unsubscribe;
  /** The server sends board events while at least one subscription is open. */
  subscribeToBoard: () => Unsubscribe;
}

interface RealtimeDependencies {
  apiUrl: string;
  socketTransports?: ManagerOptions['transports'];
  getAccessToken: () => string | undefined;
  renewAccessToken: () => Promise<string | undefined>;
}

export function createRealtime({
  apiUrl,
  socketTransports = ['websocket'],
  getAccessToken,
  renewAccessToken,
}: RealtimeDependencies): Realtime {
  let device: DeviceCredentials | undefined;
  let boardSubscriptionCount = 0;
  let isEnabled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(apiUrl, {
    transports: socketTransports,
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 30_000,
    auth: sendCredentials => sendCredentials({ token: getAccessToken(), ...device }),
  });

  function reconnect(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
    if (isEnabled) {
      socket.connect();
    }
  }

  /** The client does not reconnect by itself after the server has refused or ended the session. */
  async function recoverFromRefusal(): Promise<void> {
    if (isEnabled && !socket.active) {
      const isFirstRefusal = retryTimer === undefined;
      await Promise.allSettled([renewAccessToken()]);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(reconnect, isFirstRefusal ? 0 : PROBE_INTERVAL_MS);
    }
  }

  function sendBoardSubscription(): void {
    if (socket.connected) {
      socket.emit(boardSubscriptionCount > 0 ? 'board:subscribe' : 'board:unsubscribe');
    }
  }

  socket.on('connect', () => {
    retryTimer = undefined;
    sendBoardSubscription();
  });
  socket.on('connect_error', recoverFromRefusal);
  socket.on('disconnect', async reason => {
    if (reason === 'io server disconnect') {
      await recoverFromRefusal();
    }
  });

  return {
    reconnect,
    connect() {
      isEnabled = true;
      if (!socket.connected) {
        reconnect();
      }
    },
    disconnect() {
      isEnabled = false;
      reconnect();
    },
    setDevice(credentials) {
      device = credentials;
      reconnect();
    },
    onEvent(event, listener) {
      function handlePayload(payload: unknown): void {
        const result = eventSchemas[event].safeParse(payload);
        if (result.success) {
          listener(result.data as RealtimePayload<typeof event>);
        }
      }
      socket.on<string>(event, handlePayload);
      return () => socket.off<string>(event, handlePayload);
    },
    onConnect(listener) {
      socket.on('connect', listener);
      return () => socket.off('connect', listener);
    },
    subscribeToBoard() {
      boardSubscriptionCount += 1;
      sendBoardSubscription();
      return () => {
        boardSubscriptionCount -= 1;
        sendBoardSubscription();
      };
    },
  };
}

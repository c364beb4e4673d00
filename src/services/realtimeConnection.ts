import {
  HEARTBEAT_TIMEOUT_MS,
  INITIAL_RECONNECT_DELAY_MS,
  MAXIMUM_RECONNECT_DELAY_MS,
} from '../config/network';
import { applyJitter } from '../utils/jitter';
import type { RealtimeEvent } from './generatedApi';

export type RealtimeSocket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'
>;
export type SocketFactory = (url: string) => RealtimeSocket;

interface RealtimeOptions {
  apiUrl: string;
  token: string;
  createSocket: SocketFactory;
  onEvent: (event: RealtimeEvent) => void;
  /** Called when a connection is ready after a gap in which events were lost. */
  onReconnect: () => void;
  onUnauthorized: () => void;
}

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Exponential backoff with jitter. */
export function calculateReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** (failureCount - 1),
    MAXIMUM_RECONNECT_DELAY_MS,
  );
  return applyJitter(delayMs);
}

/** Keeps one socket open until the returned function is called. */
export function openRealtimeConnection(options: RealtimeOptions): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/realtime`;
  let socket: RealtimeSocket;
  let heartbeatTimer: ReturnType<typeof setTimeout>;
  let reconnectTimer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function openSocket(): void {
    socket = options.createSocket(url);
    socket.onopen = () => socket.send(options.token);
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        options.onUnauthorized();
      }
    };
    restartHeartbeatTimer();
  }

  function handleEvent(event: RealtimeEvent): void {
    restartHeartbeatTimer();
    if (event.type === 'ready' && failureCount > 0) {
      failureCount = 0;
      options.onReconnect();
    }
    options.onEvent(event);
  }

  function restartHeartbeatTimer(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    reconnectTimer = setTimeout(
      openSocket,
      calculateReconnectDelayMs(failureCount),
    );
  }

  function closeSocket(): void {
    clearTimeout(heartbeatTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  openSocket();
  return closeSocket;
}

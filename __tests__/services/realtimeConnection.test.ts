import { HEARTBEAT_TIMEOUT_MS } from '../../src/config/network';
import {
  calculateReconnectDelayMs,
  openRealtimeConnection,
} from '../../src/services/realtimeConnection';
import { FakeRealtimeServer } from '../support/FakeRealtimeServer';

function openConnection() {
  jest.useFakeTimers();
  const server = new FakeRealtimeServer();
  const callbacks = {
    onEvent: jest.fn(),
    onReconnect: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const closeConnection = openRealtimeConnection({
    apiUrl: 'https://api.motoboli.test',
    token: 'secret',
    createSocket: server.createSocket,
    ...callbacks,
  });
  return {
    server,
    socket: server.getLatestSocket(),
    closeConnection,
    ...callbacks,
  };
}

describe('openRealtimeConnection', () => {
  it('sends the token as the first message and not in the URL', () => {
    const { socket } = openConnection();

    socket.emitOpen();

    expect(socket.url).toBe('wss://api.motoboli.test/realtime');
    expect(socket.send.mock.calls).toEqual([['secret']]);
  });

  it('does not report the first connection as a reconnection', () => {
    const { socket, onReconnect } = openConnection();

    socket.emitEvent({ type: 'ready' });

    expect(onReconnect).not.toHaveBeenCalled();
  });

  it('reports a reconnection when a replacement socket is ready', () => {
    const { server, socket, onReconnect } = openConnection();
    socket.emitClose();
    jest.advanceTimersByTime(1_000);

    server.getLatestSocket().emitEvent({ type: 'ready' });

    expect(onReconnect).toHaveBeenCalledTimes(1);
  });

  it('replaces a socket that sends nothing before the heartbeat timeout', () => {
    const { server, socket } = openConnection();

    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 1_000);

    expect(socket.close).toHaveBeenCalled();
    expect(server.sockets).toHaveLength(2);
  });

  it('keeps a socket that sends heartbeats', () => {
    const { socket } = openConnection();

    jest.advanceTimersByTime(25_000);
    socket.emitEvent({ type: 'heartbeat' });
    jest.advanceTimersByTime(25_000);

    expect(socket.close).not.toHaveBeenCalled();
  });

  it('cancels a scheduled reconnection when it is closed', () => {
    const { server, socket, closeConnection } = openConnection();
    socket.emitClose();

    closeConnection();
    jest.advanceTimersByTime(60_000);

    expect(server.sockets).toHaveLength(1);
  });
});

describe('calculateReconnectDelayMs', () => {
  it.each([
    { failureCount: 1, random: 0, expected: 500 },
    { failureCount: 1, random: 1, expected: 1_000 },
    { failureCount: 3, random: 1, expected: 4_000 },
    { failureCount: 20, random: 0, expected: 15_000 },
    { failureCount: 20, random: 1, expected: 30_000 },
  ])(
    'is $expected after $failureCount failures with jitter $random',
    ({ failureCount, random, expected }) => {
      jest.spyOn(Math, 'random').mockReturnValueOnce(random);

      expect(calculateReconnectDelayMs(failureCount)).toBe(expected);
    },
  );
});

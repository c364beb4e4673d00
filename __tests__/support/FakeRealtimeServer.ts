import { act } from '@testing-library/react-native';

import type { RealtimeEvent } from '../../src/services/generatedApi';
import type { RealtimeSocket } from '../../src/services/realtimeConnection';
import { flushUpdates } from './timers';

class FakeSocket implements RealtimeSocket {
  onopen: RealtimeSocket['onopen'] = null;
  onmessage: RealtimeSocket['onmessage'] = null;
  onclose: RealtimeSocket['onclose'] = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {}

  emitOpen(): void {
    this.onopen?.();
  }

  emitEvent(event: RealtimeEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) } as WebSocketMessageEvent);
  }

  emitClose(code = 1006): void {
    this.onclose?.({ code } as WebSocketCloseEvent);
  }
}

export class FakeRealtimeServer {
  readonly sockets: FakeSocket[] = [];

  readonly createSocket = (url: string): FakeSocket => {
    const socket = new FakeSocket(url);
    this.sockets.push(socket);
    return socket;
  };

  getLatestSocket(): FakeSocket {
    const socket = this.sockets.at(-1);
    if (socket === undefined) {
      throw new Error('The app has not opened a socket');
    }
    return socket;
  }

  /** Delivers event and waits for the requests and renders that it causes. */
  async sendEvent(event: RealtimeEvent): Promise<void> {
    act(() => this.getLatestSocket().emitEvent(event));
    await flushUpdates();
  }

  async closeConnection(code?: number): Promise<void> {
    act(() => this.getLatestSocket().emitClose(code));
    await flushUpdates();
  }
}

import { StandardWebSocketClient } from './StandardWebSocketClient';

class MockWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code?: number }) => void) | null = null;
  readonly close = jest.fn(() => this.onclose?.({ code: 1000 }));
}

function openClient() {
  const socket = new MockWebSocket();
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  const client = new StandardWebSocketClient();
  const listener = jest.fn();
  client.subscribe(listener);
  client.open('wss://uptower.test/sync/signals');
  return { client, socket, listener };
}

it('relays the events of its socket', () => {
  const { socket, listener } = openClient();

  socket.onopen?.();
  socket.onmessage?.({ data: 'signal' });
  socket.onclose?.({ code: 4401 });

  expect(listener.mock.calls.flat()).toEqual([
    { type: 'open' },
    { type: 'message', data: 'signal' },
    { type: 'close', code: 4401 },
  ]);
});

it('emits nothing for a connection that it closed itself', () => {
  const { client, socket, listener } = openClient();

  client.close();

  expect(socket.close).toHaveBeenCalled();
  expect(listener).not.toHaveBeenCalled();
});

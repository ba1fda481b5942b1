import { createFakeServices } from '../testing/fakes/createFakeServices';
import { SignalConnection } from './SignalConnection';

const SIGNALS_URL = 'wss://uptower.test/sync/signals';

function connectSignals() {
  const services = createFakeServices();
  const connection = new SignalConnection(services);
  connection.connect({ url: SIGNALS_URL, token: 'session-token' });
  return { ...services, connection, socket: services.webSocketClient };
}

it('sends the token as the first message', () => {
  const { socket } = connectSignals();

  socket.emit({ type: 'open' });

  expect(socket.sentMessages).toEqual(['{"token":"session-token"}']);
});

it('reports signals and ignores messages that are not JSON', () => {
  const { socket, connection } = connectSignals();
  const listener = jest.fn();
  connection.onSignal(listener);

  socket.emit({ type: 'message', data: '<html>' });
  socket.emit({ type: 'message', data: '{"type":"ready"}' });

  expect(listener.mock.calls).toEqual([[{ type: 'ready' }]]);
});

it('reconnects within 30 seconds however often it has failed', () => {
  const { socket, clock } = connectSignals();

  for (let failureCount = 0; failureCount < 12; failureCount += 1) {
    socket.emit({ type: 'close', code: 1006 });
    expect(socket.url).toBeNull();
    clock.advanceBy(30_000);
    expect(socket.url).toBe(SIGNALS_URL);
  }
});

it('closes while offline and reopens at once when back online', () => {
  const { socket, connectivity } = connectSignals();

  connectivity.setOnline(false);
  expect(socket.url).toBeNull();
  connectivity.setOnline(true);

  expect(socket.url).toBe(SIGNALS_URL);
});

it('stays closed after the server ends the session', () => {
  const { socket, clock, connection } = connectSignals();
  const listener = jest.fn();
  connection.onUnauthorized(listener);

  socket.emit({ type: 'close', code: 4401 });
  clock.advanceBy(60_000);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(socket.url).toBeNull();
});

import {EventEmitter} from 'node:events';
import {createWatchBridge} from '../../src/adapters/watch/createWatchBridge';

/** A native module that reports its state synchronously from `start`. */
function createFakeWatchLink() {
  const emitter = new EventEmitter();
  return Object.assign(emitter, {
    start: () => emitter.emit('onLinkState', {linkState: 'unreachable'}),
    send: jest.fn(),
  });
}

test('a late subscriber gets the current link state, then each change', () => {
  const watchLink = createFakeWatchLink();
  const linkStates = [];
  createWatchBridge(watchLink).linkState$.subscribe(linkState =>
    linkStates.push(linkState),
  );
  watchLink.emit('onLinkState', {linkState: 'connected'});
  expect(linkStates).toEqual(['unreachable', 'connected']);
});

test('messages pass unchanged in both directions', () => {
  const watchLink = createFakeWatchLink();
  const bridge = createWatchBridge(watchLink);
  bridge.messages$.subscribe(bridge.send);
  watchLink.emit('onMessage', {message: '{"version":1}'});
  expect(watchLink.send.mock.calls).toEqual([['{"version":1}']]);
});

test('a native failure to send does not throw', () => {
  const watchLink = createFakeWatchLink();
  watchLink.send.mockImplementation(() => {
    throw new Error('simulated native failure');
  });
  expect(() => createWatchBridge(watchLink).send('{}')).not.toThrow();
});

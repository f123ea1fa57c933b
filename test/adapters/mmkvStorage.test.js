import {createMmkvStorage} from '@adapters/createMmkvStorage';
import {createFakeClock} from '../../dev/fakes/createFakeClock';

test('recovers a damaged file instead of discarding it', () => {
  const createInstance = jest.fn();
  createMmkvStorage(createInstance);

  expect(createInstance.mock.calls[0][0].recoveryStrategy).toBe(
    'recover-on-error',
  );
});

test('throws when a key survives its removal', () => {
  const storage = createMmkvStorage(() => ({
    remove: () => false,
    contains: () => true,
  }));

  expect(() => storage.remove('settings')).toThrow('"settings"');
});

test('accepts the removal of a missing key', () => {
  const storage = createMmkvStorage(() => ({
    remove: () => false,
    contains: () => false,
  }));

  expect(() => storage.remove('settings')).not.toThrow();
});

test('throws when keys survive a clear', () => {
  const storage = createMmkvStorage(() => ({clearAll() {}, length: 3}));

  expect(() => storage.clear()).toThrow('3 keys');
});

test('compacts the file once after a series of removals', () => {
  const clock = createFakeClock(0);
  const trim = jest.fn();
  const storage = createMmkvStorage(() => ({remove: () => true, trim}), clock);
  ['code/1', 'code/1/event/1'].forEach(storage.remove);
  clock.advance(60_000);

  expect(trim).toHaveBeenCalledTimes(1);
});

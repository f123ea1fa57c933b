import {createMmkvStorage} from '@adapters/createMmkvStorage';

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

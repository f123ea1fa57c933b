import {z} from 'zod';
import {createRepository} from '@storage/createRepository';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createFaultyStorage} from '../fakes/createFaultyStorage';

const NEWER_RECORD = '{"version":2,"value":7}';

function openRepository(storage = createFaultyStorage()) {
  const clock = createFakeClock(0);
  return {storage, clock, repository: createRepository(storage, clock)};
}

test('a written record is read after a relaunch', () => {
  const {storage, repository} = openRepository();
  repository.writeRecord('count', 3);

  expect(
    openRepository(storage).repository.readRecord('count', z.number()),
  ).toBe(3);
});

test.each([
  ['{"version":1,"val', 'corrupt'],
  ['{"version":1,"value":"three"}', 'corrupt'],
  [NEWER_RECORD, 'newerVersion'],
])('the record %s is reported as %s', (text, reason) => {
  const {repository} = openRepository(createFaultyStorage({count: text}));

  expect(repository.readRecord('count', z.number())).toBeUndefined();
  expect(repository.unreadableRecords$.value.get('count')).toBe(reason);
});

test('writing or removing the key of an unreadable record leaves it untouched', () => {
  const {storage, repository} = openRepository(
    createFaultyStorage({count: NEWER_RECORD}),
  );
  repository.readRecord('count', z.number());

  repository.writeRecord('count', 1);
  repository.removeRecord('count');

  expect(storage.getString('count')).toBe(NEWER_RECORD);
});

test('the replacement of an unreadable record is read after a relaunch', () => {
  const {storage, repository} = openRepository(
    createFaultyStorage({count: 'corrupt'}),
  );
  repository.readRecord('count', z.number());
  repository.writeRecord('count', 1);

  expect(
    openRepository(storage).repository.readRecord('count', z.number()),
  ).toBe(1);
});

test('a failed write stays readable and is listed as unsaved', () => {
  const {storage, repository} = openRepository();
  storage.failWrites();
  repository.writeRecord('count', 1);

  expect(repository.readRecord('count', z.number())).toBe(1);
  expect([...repository.unsavedKeys$.value]).toEqual(['count']);
});

test('failed writes are retried in order', () => {
  const {storage, clock, repository} = openRepository();
  storage.failWrites();
  repository.writeRecord('first', 1);
  repository.writeRecord('second', 2);

  storage.restoreWrites();
  clock.advance(1000);

  expect(storage.getAllKeys()).toEqual(['first', 'second']);
  expect(repository.unsavedKeys$.value.size).toBe(0);
});

test('clearing discards unsaved writes', () => {
  const {storage, clock, repository} = openRepository();
  storage.failWrites();
  repository.writeRecord('count', 1);
  storage.restoreWrites();

  repository.clearRecords();
  clock.advance(1000);

  expect(storage.getAllKeys()).toEqual([]);
});

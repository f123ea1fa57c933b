import {z} from 'zod';
import {createCollection} from '@storage/createCollection';
import {createRepository} from '@storage/createRepository';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createFaultyStorage} from '../fakes/createFaultyStorage';

const itemSchema = z.object({id: z.string(), count: z.number()});
const FIRST = {id: 'a', count: 1};
const SECOND = {id: 'b', count: 2};

function openCollection(storage) {
  return createCollection(
    createRepository(storage, createFakeClock(0)),
    'items',
    itemSchema,
  );
}

function createStorageWithTwoItems() {
  const storage = createFaultyStorage();
  const collection = openCollection(storage);
  collection.saveItem(FIRST);
  collection.saveItem(SECOND);
  return storage;
}

test('a replaced item keeps its index', () => {
  const storage = createStorageWithTwoItems();
  openCollection(storage).saveItem({id: 'a', count: 9});

  expect(openCollection(storage).items$.value).toEqual([
    {id: 'a', count: 9},
    SECOND,
  ]);
});

test('a removed item is absent after a relaunch', () => {
  const storage = createStorageWithTwoItems();
  openCollection(storage).removeItem('a');

  expect(openCollection(storage).items$.value).toEqual([SECOND]);
});

test('the other items load when one is corrupt', () => {
  const storage = createStorageWithTwoItems();
  storage.setString('items/item/a', 'corrupt');

  expect(openCollection(storage).items$.value).toEqual([SECOND]);
});

test('every item loads when the index is corrupt', () => {
  const storage = createStorageWithTwoItems();
  storage.setString('items/index', 'corrupt');

  expect(openCollection(storage).items$.value).toEqual([FIRST, SECOND]);
});

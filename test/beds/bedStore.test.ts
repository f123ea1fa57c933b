import {createTestStores} from '../bags/bagFactories';

test('one bed exists by default, and stays when another is added', () => {
  const {bedStore, services} = createTestStores();
  bedStore.addBed({label: 'Bed 2', weightKg: 70});
  expect(createTestStores(services).bedStore.beds$.value).toMatchObject([
    {label: 'Bed 1', weightKg: null},
    {label: 'Bed 2', weightKg: 70},
  ]);
});

test('the selected bed survives a relaunch and an unknown id', () => {
  const {bedStore, services} = createTestStores();
  const bed = bedStore.addBed({label: 'Bed 2', weightKg: 70});
  bedStore.selectBed(bed.id);
  bedStore.selectBed('unknown');
  expect(createTestStores(services).bedStore.selectedBed$.value).toEqual(bed);
});

test('removing the selected bed selects the first one', () => {
  const {bedStore} = createTestStores();
  const bed = bedStore.addBed({label: 'Bed 2', weightKg: 70});
  bedStore.selectBed(bed.id);
  bedStore.removeBed(bed.id);
  expect(bedStore.selectedBed$.value.label).toBe('Bed 1');
});

test('removing the last bed leaves a blank bed with another id', () => {
  const {bedStore} = createTestStores();
  const {id} = bedStore.selectedBed$.value;
  bedStore.updateBed(id, {label: 'Bed 9', weightKg: 70});
  bedStore.removeBed(id);
  expect(bedStore.beds$.value).toMatchObject([
    {label: 'Bed 1', weightKg: null},
  ]);
  expect(bedStore.findBed(id)).toBeUndefined();
});

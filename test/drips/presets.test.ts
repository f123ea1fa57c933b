import {calculateDripRate} from '@modules/drips/helpers/calculateDripRate';
import {
  findPresetByName,
  findPresetForBag,
  findRangeWarning,
} from '@modules/drips/helpers/presets';
import {createTestStores} from '../bags/bagFactories';

const builtInPresets = createTestStores().presetStore.presets$.value;
const norepinephrine = findPresetByName(builtInPresets, ' norepinephrine ');

function findWarning(preset, dose, doseUnit) {
  const basis = {...preset, doseUnit, weightKg: 80};
  return findRangeWarning(preset, calculateDripRate({...basis, dose}), basis);
}

test.each(builtInPresets)('both ends of a $drug range are usual', preset => {
  for (const {min, max, doseUnit} of preset.usualRanges) {
    expect(findWarning(preset, min, doseUnit)).toBeNull();
    expect(findWarning(preset, max, doseUnit)).toBeNull();
  }
});

test.each([
  [1.01, 'mcg/kg/min', 'Above the usual 0.01–1 mcg/kg/min'],
  [0.1, 'mcg/min', 'Below the usual 0.5–100 mcg/min'],
  [0.1, 'mcg/kg/h', 'Below the usual 0.01–1 mcg/kg/min'],
  [0, 'mcg/kg/min', null],
])('the warning for norepinephrine %s %s is %s', (dose, doseUnit, warning) => {
  expect(findWarning(norepinephrine, dose, doseUnit)).toBe(warning);
});

test('a bag named after a preset takes its range', () => {
  expect(findPresetForBag(builtInPresets, 'norepinephrine, distal')).toBe(
    norepinephrine,
  );
});

test('edits and removals of presets survive a relaunch', () => {
  const {presetStore, services} = createTestStores();
  presetStore.savePreset({...norepinephrine, amount: 8}, norepinephrine.id);
  presetStore.removePreset('heparin');

  const presets = createTestStores(services).presetStore.presets$.value;
  expect(findPresetByName(presets, 'Norepinephrine').amount).toBe(8);
  expect(findPresetByName(presets, 'Heparin')).toBeUndefined();
});

test('restoring the built-in presets keeps an added one', () => {
  const {presetStore} = createTestStores();
  presetStore.savePreset({...norepinephrine, drug: 'Zeta'});
  presetStore.removePreset('heparin');
  presetStore.restoreBuiltInPresets();

  expect(presetStore.presets$.value).toEqual([
    ...builtInPresets,
    expect.objectContaining({drug: 'Zeta'}),
  ]);
});

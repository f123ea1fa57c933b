module.exports = async phone => {
  await phone.skipOnboarding();
  await phone.openTab('Critical Care');
  await phone.captureState('empty');

  await phone.tapControl('Calculator, Choose a preset');
  await phone.captureState('presets');
  await phone.tapControl(/^Norepinephrine/);
  await phone.typeText('Dose', '0.1');
  await phone.typeText('Weight', '800');
  await phone.captureState('error');
  await phone.typeText('Weight', '80');
  await phone.getControl('Add as bag').scrollIntoViewIfNeeded();
  await phone.captureState('dose-to-rate');
  await phone.tapControl('Dose unit, mcg/kg/min');
  await phone.captureState('units');
  await phone.tapControl('mcg/kg/min', 'radio');
  await phone.tapControl('Dose to rate');
  await phone.typeText('Rate', '400');
  await phone.captureState('rate-to-dose');

  await phone.tapControl('Add as bag');
  await phone.typeText('Rate', '30');
  await phone.typeText('Drug or fluid', 'Norepinephrine, central line, distal');
  await phone.captureState('add-as-bag');
  await phone.tapControl('Save');
  await phone.captureState('long-name');

  await phone.tapControl('Add bag');
  await phone.typeText('Search presets', 'Saline');
  await phone.captureState('no-match');
  await phone.tapControl('Enter by hand');
  await phone.tapControl('Save');
  await phone.captureState('by-hand-error');
};

const MINUTE_MS = 60_000;

/** Drags the card in view across the screen, to the left for a `direction` of -1. */
async function swipeCard({page}, direction) {
  const {y} = await page.getByText('mL/h', {exact: true}).first().boundingBox();
  const {width} = page.viewportSize();
  const distance = direction * 0.7 * width;
  const startX = (width - distance) / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y, {steps: 8});
  await page.mouse.up();
}

module.exports = async phone => {
  await phone.loadSampleData();
  await phone.openTab('Critical Care');
  await phone.captureState('bags');
  await swipeCard(phone, -1);
  await phone.waitForText('Bag 2 of 3');
  await phone.captureState('swiped');
  await swipeCard(phone, 1);
  await phone.waitForText('Bag 1 of 3');

  await phone.tapControl('Titrate, Norepinephrine');
  await phone.typeText('New dose', '1.2');
  await phone.captureState('titrate');
  await phone.typeText('New dose', '0.12');
  await phone.tapControl('Save');
  await phone.captureState('titrated');

  await phone.tapControl('Next bag, Norepinephrine');
  await phone.typeText('Drug in bag', '16');
  await phone.captureState('next-bag');
  await phone.tapControl('Hang bag');
  await phone.captureState('reordered');

  await phone.tapControl(/250 mL left/);
  await phone.typeText('Left in the bag now', '300');
  await phone.tapControl('Save');
  await phone.captureState('correct-volume-error');
  await phone.typeText('Left in the bag now', '240');
  await phone.tapControl('Save');

  await phone.tapControl('Pause, Norepinephrine');
  await phone.captureState('paused');
  await phone.tapControl(/16 mg in 250 mL/);
  await phone.captureState('history');
  await phone.tapControl('Edit');
  await phone.captureState('edit');
  await phone.tapControl('Close');

  await phone.advanceClock(120 * MINUTE_MS);
  await phone.tapControl('Bag 3 of 3');
  await phone.captureState('all-bags');
  await phone.tapControl(/^Propofol Empty 21/);
  await phone.captureState('empty-bag');
};

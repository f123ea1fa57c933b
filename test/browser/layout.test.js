const {PHONES} = require('../../dev/browser/openPhone');
const {findLayoutFaults} = require('../../dev/screenshots/findLayoutFaults');
const {scaleText} = require('../../dev/screenshots/scaleText');
const {setUpBrowser} = require('./support/setUpBrowser');

const BUTTON_NAMES = [
  'Amiodarone',
  'Calcium',
  'Bicarb',
  'Fluid',
  'Airway',
  'Access',
  'Note',
  'More',
  'Epi',
  'Shock',
  'Pulse Check',
];

const {getBrowser, openPastOnboarding} = setUpBrowser();

async function startCode(size) {
  const phone = await openPastOnboarding({size});
  await phone.tapControl('Start Code');
  await phone.waitForText('End Code');
  return phone;
}

function getButtonBoxes(phone) {
  return Promise.all(
    BUTTON_NAMES.map(name => phone.getControl(name).boundingBox()),
  );
}

test.each([
  ['360x640', 1],
  ['360x640', 2],
  ['430x932', 1],
])('the Live Code buttons fit %s at text scale %d', async (size, textScale) => {
  const {viewport, insets} = PHONES[size];
  const phone = await startCode(size);
  await phone.callControl('playScriptedCode', 0);
  await phone.page.evaluate(scaleText, textScale);

  const bottoms = (await getButtonBoxes(phone)).map(box => box.y + box.height);

  expect(Math.max(...bottoms)).toBeLessThanOrEqual(
    viewport.height - insets.bottom,
  );
  expect(await phone.page.evaluate(findLayoutFaults)).toEqual([]);
});

test('the Live Code buttons do not move through events, ROSC and a voice failure', async () => {
  const phone = await startCode('360x640');
  const initialBoxes = await getButtonBoxes(phone);

  await phone.callControl('playScriptedCode', 0);
  await phone.callControl('setPermission', 'microphone', 'blocked');
  await phone.waitForText('Voice off');

  expect(await getButtonBoxes(phone)).toEqual(initialBoxes);
});

test('a desktop window shows the app at phone size, driven by the panel', async () => {
  const page = await getBrowser().newPage({
    viewport: {width: 1280, height: 900},
  });
  await page.goto(process.env.PREVIEW_URL);
  const app = page.frameLocator('iframe[title="Resuscribe"]');
  await app.getByRole('button', {name: 'Skip'}).click();
  await app.getByRole('button', {name: 'Start Code'}).click();

  await page.getByLabel('Phrase').fill('atropine is in');
  await page.getByRole('button', {name: 'Say', exact: true}).click();
  await app.getByText('Atropine 1 mg').waitFor();

  expect(
    (await page.locator('iframe[title="Resuscribe"]').boundingBox()).width,
  ).toBe(390);
});

test('a tap on the words "Full log" opens the log', async () => {
  const phone = await startCode('390x844');
  await phone.getControl('Full log').click({trial: true});
  const {x, y} = await phone.page.getByText('Full log').boundingBox();

  await phone.page.mouse.click(x + 4, y + 4);
  await phone.waitForText('Add past event');

  expect(await phone.getControl('Share summary').isVisible()).toBe(true);
});

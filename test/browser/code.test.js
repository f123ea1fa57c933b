const {setUpBrowser} = require('./support/setUpBrowser');

const {openPastOnboarding} = setUpBrowser();

function getLastSharedText({page}) {
  return page.evaluate(
    () =>
      globalThis.devControls.services.outputs.sharedItems$.value.at(-1).content,
  );
}

test('a whole code is recorded and shared with no network request', async () => {
  const phone = await openPastOnboarding();
  await phone.page.evaluate(() => document.fonts.ready);

  await phone.tapControl('Start Code');
  await phone.callControl('playScriptedCode', 50);
  await phone.tapControl('End Code');
  await phone.tapControl('ROSC', 'radio');
  await phone.tapControl('End and review');
  await phone.tapControl('Debrief', 'tab');
  await phone.tapControl('Log', 'tab');
  await phone.tapControl('Share summary');
  await phone.tapControl('Share text');
  const summary = await getLastSharedText(phone);
  await phone.loadSampleData();
  await phone.openTab('Critical Care');
  await phone.tapControl('CRRT', 'tab');
  await phone.tapControl('Reminders', 'tab');
  await phone.openTab('Settings');

  expect(summary).toMatch(
    /Shock 2.*Epinephrine 1 mg.*Amiodarone 300 mg.*ROSC/s,
  );
  const requestsAfterLoad = phone.requestUrls
    .map(url => url.replace(process.env.PREVIEW_URL, ''))
    .filter(path => !/^\/($|fonts\/|dev\/preview\/main\.bundle)/.test(path));
  expect(requestsAfterLoad).toEqual([]);
});

test('a reload resumes the active code', async () => {
  const phone = await openPastOnboarding();
  await phone.tapControl('Start Code');
  await phone.speakPhrase('amiodarone 300 is in');

  await phone.page.reload();
  await phone.waitForText('End Code');

  expect(await phone.page.getByText('Amiodarone 300 mg').isVisible()).toBe(
    true,
  );
});

test('a double click on a dose confirmation logs one dose and nothing else', async () => {
  const phone = await openPastOnboarding();
  await phone.tapControl('Start Code');
  await phone.tapControl('Epi');
  await phone.getControl('Log Epinephrine 1 mg').dblclick({delay: 60});
  await phone.tapControl('Full log');
  await phone.tapControl('Share summary');
  await phone.tapControl('Share text');

  const eventLines = (await getLastSharedText(phone)).match(/^\d\d:\d\d.*$/gm);
  expect(eventLines).toEqual([
    expect.stringContaining('Compressions started'),
    expect.stringContaining('Epinephrine 1 mg'),
  ]);
});

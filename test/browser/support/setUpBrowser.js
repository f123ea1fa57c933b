const {launchChromium} = require('../../../dev/browser/launchChromium');
const {openPhone} = require('../../../dev/browser/openPhone');

/** Runs Chromium for the calling test file, and fails any test whose page logged an error. */
function setUpBrowser() {
  let browser;
  const phones = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(phones.splice(0).flatMap(phone => phone.errors)).toEqual([]);
  });
  afterAll(() => browser.close());

  return {
    getBrowser: () => browser,
    async openPastOnboarding(options) {
      const phone = await openPhone(browser, process.env.PREVIEW_URL, options);
      phones.push(phone);
      await phone.skipOnboarding();
      return phone;
    },
  };
}

module.exports = {setUpBrowser};

/** Screen sizes in points, with the safe-area insets of a typical phone of that size. */
const PHONES = {
  '360x640': {
    viewport: {width: 360, height: 640},
    insets: {top: 24, bottom: 0},
  },
  '390x844': {
    viewport: {width: 390, height: 844},
    insets: {top: 47, bottom: 34},
  },
  '430x932': {
    viewport: {width: 430, height: 932},
    insets: {top: 59, bottom: 34},
  },
};
const START_TIME = '2027-01-10T03:12:08-05:00';
/** react-native-web's own TouchableWithoutFeedback causes this React warning. */
const IGNORED_WARNING = 'Accessing element.ref was removed';
const ACTION_TIMEOUT_MS = 30_000;

/** The actions of a user on `page`. The last match of a name wins, so a sheet wins over its screen. */
function createDriver(page) {
  const getControl = (name, role = 'button') =>
    page.getByRole(role, {name, exact: true}).last();
  const callControl = (name, ...parameters) =>
    page.evaluate(
      ([method, values]) => globalThis.devControls[method](...values),
      [name, parameters],
    );

  return {
    page,
    getControl,
    /** Calls a method of `devControls`. */
    callControl,
    tapControl: (name, role) => getControl(name, role).click(),
    longPressControl: name => getControl(name).click({delay: 900}),
    openTab: name => getControl(name, 'tab').click(),
    typeText: (label, text) => getControl(label, 'textbox').fill(text),
    speakPhrase: text => callControl('emitTranscript', text),
    advanceClock: durationMs => callControl('advanceClock', durationMs),
    loadSampleData: () => callControl('loadSampleData'),
    skipOnboarding: () => getControl('Skip').click(),
    waitForText: text =>
      page.getByText(text).filter({visible: true}).first().waitFor(),
  };
}

/** Opens a first launch of the preview at START_TIME, in a new browser context. */
async function openPhone(
  browser,
  url,
  {size = '390x844', theme = 'light', scale = 1} = {},
) {
  const {viewport, insets} = PHONES[size];
  const context = await browser.newContext({
    viewport,
    colorScheme: theme,
    deviceScaleFactor: scale,
    reducedMotion: 'reduce',
    timezoneId: 'America/New_York',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const errors = [];
  const requestUrls = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().includes(IGNORED_WARNING)
    ) {
      errors.push(message.text());
    }
  });
  context.on('request', request => requestUrls.push(request.url()));

  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.goto(url, {timeout: 4 * ACTION_TIMEOUT_MS});

  if (!(await page.evaluate(() => 'devControls' in globalThis))) {
    throw new Error(
      `the preview at ${url} did not start: ${errors.join('; ')}`,
    );
  }

  const driver = createDriver(page);
  await driver.callControl('setClock', Date.parse(START_TIME));
  return {...driver, errors, requestUrls, closePhone: () => context.close()};
}

module.exports = {PHONES, openPhone};

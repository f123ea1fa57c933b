const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');
const {launchChromium} = require('../browser/launchChromium');
const {PHONES, openPhone} = require('../browser/openPhone');
const {spawnPreview} = require('../browser/spawnPreview');
const {findLayoutFaults} = require('./findLayoutFaults');
const {scaleText} = require('./scaleText');

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const SETTLE_DURATION_MS = 300;

const {values: options, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    size: {type: 'string', multiple: true, default: Object.keys(PHONES)},
    theme: {type: 'string', multiple: true, default: ['light', 'dark']},
    'text-scale': {type: 'string', default: '1'},
    'pixel-scale': {type: 'string', default: '1'},
    output: {type: 'string', default: 'build/screenshots'},
  },
});
const textScale = Number(options['text-scale']);

/** Runs one scene on one phone, and saves each state that it captures in every theme. */
async function captureScene(browser, url, sceneName, size) {
  const phone = await openPhone(browser, url, {
    size,
    scale: Number(options['pixel-scale']),
  });

  await phone.callControl('setFontScale', textScale);

  async function captureState(stateName) {
    const name = `${sceneName}-${stateName}-${size}`;
    for (const theme of options.theme) {
      await phone.page.emulateMedia({colorScheme: theme});
      await phone.page.waitForTimeout(SETTLE_DURATION_MS);
      await phone.page.evaluate(scaleText, textScale);
      await phone.page.screenshot({
        path: path.join(options.output, `${name}-${theme}.png`),
      });
    }
    const faults = await phone.page.evaluate(findLayoutFaults);
    [...faults, ...phone.errors.splice(0)].forEach(fault =>
      console.log(`${name}: ${fault}`),
    );
    await phone.page.evaluate(scaleText, 1);
  }

  try {
    await require(path.join(SCENE_DIRECTORY, sceneName))({
      ...phone,
      captureState,
    });
  } catch (error) {
    await captureState('failure');
    console.error(`scene "${sceneName}" failed at ${size}: ${error.message}`);
    process.exitCode = 1;
  }
  await phone.closePhone();
}

async function captureScenes() {
  const sceneNames =
    positionals.length > 0
      ? positionals
      : fs.readdirSync(SCENE_DIRECTORY).map(file => path.parse(file).name);
  const {url, stopPreview} = await spawnPreview();
  const browser = await launchChromium();
  for (const sceneName of sceneNames) {
    for (const size of options.size) {
      await captureScene(browser, url, sceneName, size);
    }
  }
  await browser.close();
  stopPreview();
  console.log(`Screenshots are in ${options.output}`);
}

captureScenes();

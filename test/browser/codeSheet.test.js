const path = require('node:path');
const {buildSync} = require('esbuild');
const {setUpBrowser} = require('./support/setUpBrowser');

/** The height of US Letter in WebKit's print layout, which is less than Chromium's. */
const WEBKIT_PAGE_HEIGHT = 990;

const {getBrowser} = setUpBrowser();

function bundleSamples() {
  return buildSync({
    entryPoints: [path.join(__dirname, '../debrief/codeSheetSamples.ts')],
    bundle: true,
    globalName: 'samples',
    write: false,
  }).outputFiles[0].text;
}

test.each(['tenEvents', 'threeHundredEvents', 'longNotes'])(
  'each numbered page of the %s code sheet prints on one sheet',
  async sampleName => {
    const page = await getBrowser().newPage();
    await page.addScriptTag({content: bundleSamples()});
    await page.setContent(
      await page.evaluate(
        name => globalThis.samples.createSampleSheet(name),
        sampleName,
      ),
    );
    const pageHeights = await page
      .locator('.page')
      .evaluateAll(pages => pages.map(element => element.offsetHeight));
    const pdf = (await page.pdf({format: 'Letter'})).toString('latin1');

    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(pageHeights.length);
    expect(Math.max(...pageHeights)).toBeLessThan(WEBKIT_PAGE_HEIGHT);
  },
);

const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Joins hard-wrapped lines, so that the text wraps at the width of the phone. */
function readParagraphs(filePath) {
  return fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readLicense(name) {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const {license} = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = fs
    .readdirSync(directory)
    .find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : `Published under the ${license} license.`;
  return {name, license, text};
}

/** The licenses of the typeface and of the app's direct dependencies. */
function collectLicenses() {
  const fontText = readParagraphs(
    path.join(PROJECT_DIRECTORY, 'src/assets/fonts/OFL.txt'),
  );
  return [
    {name: 'Inter', license: 'OFL-1.1', text: fontText},
    ...Object.keys(dependencies).map(readLicense),
  ];
}

if (require.main === module) {
  fs.writeFileSync(
    path.join(PROJECT_DIRECTORY, 'src/assets/licenses.json'),
    `${JSON.stringify(collectLicenses(), null, 2)}\n`,
  );
}

module.exports = {collectLicenses};

const {execFileSync} = require('node:child_process');
const {chromium} = require('playwright-core');

const FIND_COMMAND =
  'command -v chromium || command -v chromium-browser || command -v google-chrome';

function findChromium() {
  try {
    return execFileSync('sh', ['-c', FIND_COMMAND], {encoding: 'utf8'}).trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable',
    );
  }
}

function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  });
}

module.exports = {launchChromium};

const {spawnPreview} = require('../../../dev/browser/spawnPreview');

module.exports = async () => {
  const {url, stopPreview} = await spawnPreview();
  process.env.PREVIEW_URL = url;
  globalThis.stopPreview = stopPreview;
};

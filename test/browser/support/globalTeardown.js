module.exports = () => globalThis.stopPreview();

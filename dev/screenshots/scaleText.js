/** Runs in the page. Imitates the system text size, which react-native-web ignores. */
function scaleText(scale) {
  const elements = [
    ...document.querySelectorAll(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    ),
  ];
  for (const element of elements) {
    if (element.dataset.unscaledStyle !== undefined) {
      const {fontSize, lineHeight} = JSON.parse(element.dataset.unscaledStyle);
      Object.assign(element.style, {fontSize, lineHeight});
      delete element.dataset.unscaledStyle;
    }
  }
  if (scale === 1) {
    return;
  }
  const computedSizes = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight)};
  });
  elements.forEach((element, index) => {
    // Headings and tabs stop at 130% on the phone, through maxFontSizeMultiplier.
    const elementScale = element.closest('[role="tab"], [role="heading"]')
      ? Math.min(scale, 1.3)
      : scale;
    const {fontSize, lineHeight} = element.style;
    element.dataset.unscaledStyle = JSON.stringify({fontSize, lineHeight});
    element.style.fontSize = `${
      computedSizes[index].fontSize * elementScale
    }px`;
    element.style.lineHeight = `${
      computedSizes[index].lineHeight * elementScale
    }px`;
  });
}

module.exports = {scaleText};

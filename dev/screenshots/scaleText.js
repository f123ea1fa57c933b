/** Runs in the page. Imitates the system text size, which react-native-web ignores. */
function scaleText(scale) {
  // The limit is a prop that never reaches the DOM, so it is read from the React fiber.
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1;
      }
    }
    return Infinity;
  }

  const elements = [
    ...document.querySelectorAll(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    ),
  ];
  for (const element of elements) {
    if (element.dataset.unscaledStyle !== undefined) {
      Object.assign(element.style, JSON.parse(element.dataset.unscaledStyle));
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
    const elementScale = Math.min(scale, findMaxScale(element));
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

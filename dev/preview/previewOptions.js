import i18next from 'i18next';

// A browser has no text size setting, so this scales each text as a phone does, up to the
// `maxFontSizeMultiplier` of its component.
function getMaxScale(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

let restoreSizes = [];

function scaleText(fontScale) {
  restoreSizes.forEach(restore => restore());
  const elements = fontScale
    ? [
        ...document.querySelectorAll(
          '#root [dir="auto"], #root input, #root textarea',
        ),
      ]
    : [];
  restoreSizes = elements.map(element => {
    const { fontSize, lineHeight } = element.style;
    const computed = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    Object.assign(element.style, {
      lineHeight: `${parseFloat(computed.lineHeight) * scale}px`,
      fontSize: `${parseFloat(computed.fontSize) * scale}px`,
    });
    return () => Object.assign(element.style, { fontSize, lineHeight });
  });
}

/** Lets the screenshot script show the current screen in another language or text size. */
export async function setPreviewOptions({ fontScale, language = 'en' }) {
  await i18next.changeLanguage(language);
  scaleText(fontScale);
}

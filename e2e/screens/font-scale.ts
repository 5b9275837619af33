// react-native-web ignores the system font scale, so the tour applies it as React Native would.
import type { Page } from '@playwright/test';

import { readTextVariants } from './app-source';

const TEXT_VARIANTS = readTextVariants();

/** From the next page load, `useWindowDimensions` reports the emulated scale in place of the constant 1. */
export async function installFontScale(page: Page) {
  let body: string | undefined;
  await page.route('**/assets/index-*.js', async (route) => {
    body ??= (await (await route.fetch()).text()).replace(
      /fontScale: 1\b/g,
      'fontScale: globalThis.fontScale ?? 1',
    );
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}

/** Runs in the page. Resolves once the document has stopped changing. */
async function applyFontScale([fontScale, variants]: readonly [number, typeof TEXT_VARIANTS]) {
  Object.assign(globalThis, { fontScale });
  visualViewport?.dispatchEvent(new Event('resize'));

  if (fontScale === 1) {
    document.adoptedStyleSheets = [];
    for (const element of document.querySelectorAll('[data-font]')) element.removeAttribute('data-font');
  }
  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(styleSheet);
  // The hosted pages size their text in rem.
  const rules = new Set([`html { font-size: ${fontScale * 100}% }`]);

  const scaleNewText = () => {
    const elements = document.querySelectorAll(':is([dir], [dir] span, input, textarea):not([data-font])');
    const fonts = [...elements].map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of fonts) {
      // The icon font belongs to no variant.
      const familyVariants = variants.filter((variant) => fontFamily.includes(variant.fontFamily));
      if (familyVariants.length === 0) continue;
      const maxScale = familyVariants.find((variant) => variant.fontSize === fontSize)?.maxScale;
      const scale = Math.min(fontScale, maxScale ?? Infinity);
      const key = `${fontSize}/${lineHeight}/${scale}`;
      element.setAttribute('data-font', key);
      rules.add(`[data-font="${key}"] {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight ? `${lineHeight * scale}px` : 'normal'} !important;
      }`);
    }
    styleSheet.replaceSync([...rules].join('\n'));
  };

  let mutationCount = 1;
  const observer = new MutationObserver((mutations) => {
    mutationCount += mutations.length;
    // A new class can select another variant.
    for (const { attributeName, target } of mutations)
      if (attributeName === 'class') (target as Element).removeAttribute('data-font');
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class', 'style'] });
  while (mutationCount > 0) {
    mutationCount = 0;
    if (fontScale !== 1) scaleNewText();
    const animations = document.getAnimations().filter(({ effect }) => effect?.getTiming().iterations === 1);
    await Promise.allSettled([document.fonts.ready, ...animations.map(({ finished }) => finished)]);
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(applyFontScale, [fontScale, TEXT_VARIANTS] as const);
}

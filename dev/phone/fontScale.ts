import { Dimensions, type TextProps } from 'react-native';

interface ReactFiber {
  memoizedProps: TextProps | null;
  /** The parent. */
  return: ReactFiber | null;
}

let currentFontScale = 1;

// react-native-web always reports 1. This listener is the first, so the app's see the new value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** react-native-web drops these props, so only the components that rendered `element` have them. */
function findMaxFontScale(element: HTMLElement): number | undefined {
  const fiber: ReactFiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (let owner = fiber?.return; owner; owner = owner.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
    const maxFontScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
    if (maxFontScale) {
      return maxFontScale;
    }
  }
}

function scaleTexts(): void {
  document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea').forEach(element => {
    const fontScale = Math.min(currentFontScale, findMaxFontScale(element) ?? Infinity);
    element.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  });
}

const newTextObserver = new MutationObserver(scaleTexts);

/** Simulates the phone's text size. Chromium enlarges text only while it emulates a phone. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  scaleTexts();
  newTextObserver.disconnect();
  if (fontScale !== 1) {
    Dimensions.get('window').fontScale = fontScale;
    newTextObserver.observe(document.body, { childList: true, subtree: true });
  }
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

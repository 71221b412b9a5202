import { Dimensions } from 'react-native';

let currentFontScale = 1;

// react-native-web always reports 1. This listener is the first, so the app's see the new value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** Simulates the phone's text size. Chromium enlarges text only while it emulates a phone. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  document.documentElement.style.setProperty('--text-size', `${fontScale * 100}%`);
  if (fontScale !== 1) {
    Dimensions.get('window').fontScale = fontScale;
  }
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

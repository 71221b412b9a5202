import type { Language } from '../../src/types/profile';
import type { ColorScheme } from '../phone/PhoneHandle';

const SETTINGS_KEY = 'previewSettings';

export interface PreviewSettings {
  colorScheme: ColorScheme;
  language: Language;
}

export const DEFAULT_SETTINGS: PreviewSettings = { colorScheme: 'light', language: 'en' };

/** Returns `null` on the first visit. */
export function readSettings(): PreviewSettings | null {
  return JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? 'null');
}

export function writeSettings(settings: PreviewSettings): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

import { createContext } from 'react';
import type { LocaleSettings } from '../services/DeviceLocale';
import type { Language } from '../types/profile';
import { useRequiredContext } from './useRequiredContext';

export interface Locale extends LocaleSettings {
  /** The language of the interface. */
  language: Language;
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}

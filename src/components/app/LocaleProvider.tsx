import { type ReactNode, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { LocaleContext } from '../../hooks/useLocale';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../hooks/useServices';
import { getI18n, resolveLanguage } from '../../i18n/translator';
import { selectProfile } from '../../store/selectors';

export function LocaleProvider({ children }: { children: ReactNode }) {
  const { deviceLocale } = useServices();
  const profileLanguage = useAppSelector(state => selectProfile(state)?.language);
  const [settings, setSettings] = useState(() => deviceLocale.getSettings());
  useOnForeground(() => setSettings(deviceLocale.getSettings()));

  const locale = useMemo(
    () => ({ ...settings, language: resolveLanguage(profileLanguage, settings) }),
    [settings, profileLanguage],
  );

  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={getI18n(locale.language)}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

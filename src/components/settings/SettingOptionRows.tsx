import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { resolveLanguage } from '../../i18n/translator';
import { getDeviceCsvFormat } from '../../store/files/getDocumentContext';
import type { CsvFormat, Language, RoundingMin } from '../../types/profile';
import { OptionRow } from './OptionRow';
import { useUpdateSettings } from './useUpdateSettings';

const EXAMPLE_WORKED_MINUTES = 67;
const ROUNDING_EXAMPLES = [
  { roundingMin: 0, countedMinutes: 67 },
  { roundingMin: 5, countedMinutes: 70 },
  { roundingMin: 15, countedMinutes: 75 },
] as const;

const CSV_FORMATS: readonly CsvFormat[] = ['comma', 'semicolon'];

/** Each language has its own name, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch' };

export function RoundingRow({ value }: { value: RoundingMin }) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const updateSettings = useUpdateSettings();
  return (
    <OptionRow<RoundingMin>
      title={t('settings.rounding.title')}
      message={t('settings.rounding.message')}
      icon="clock-check-outline"
      tone="info"
      options={ROUNDING_EXAMPLES.map(({ roundingMin, countedMinutes }) => ({
        value: roundingMin,
        label:
          roundingMin === 0
            ? t('settings.rounding.none')
            : t('settings.rounding.step', { minutes: roundingMin }),
        description: t('settings.rounding.example', {
          worked: formatHours(EXAMPLE_WORKED_MINUTES),
          counted: formatHours(countedMinutes),
        }),
      }))}
      value={value}
      onChange={roundingMin => updateSettings({ roundingMin })}
    />
  );
}

export function CsvFormatRow({ value }: { value: CsvFormat | null }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const deviceFormat = getDeviceCsvFormat(useLocale());
  return (
    <OptionRow<CsvFormat | null>
      title={t('settings.csvFormat.title')}
      message={t('settings.csvFormat.message')}
      icon="table"
      tone="info"
      options={[
        {
          value: null,
          label: t('settings.followsPhone'),
          description: t(`settings.csvFormat.${deviceFormat}.label`),
        },
        ...CSV_FORMATS.map(format => ({
          value: format,
          label: t(`settings.csvFormat.${format}.label`),
          description: t(`settings.csvFormat.${format}.example`),
        })),
      ]}
      value={value}
      onChange={csvFormat => updateSettings({ csvFormat })}
    />
  );
}

export function LanguageRow({ value }: { value: Language | null }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const deviceLanguage = resolveLanguage(null, useLocale());
  return (
    <OptionRow<Language | null>
      title={t('settings.language.title')}
      message={t('settings.language.message')}
      icon="translate"
      tone="tertiary"
      options={[
        {
          value: null,
          label: t('settings.followsPhone'),
          description: LANGUAGE_NAMES[deviceLanguage],
        },
        { value: 'en', label: LANGUAGE_NAMES.en },
        { value: 'de', label: LANGUAGE_NAMES.de },
      ]}
      value={value}
      onChange={language => updateSettings({ language })}
    />
  );
}

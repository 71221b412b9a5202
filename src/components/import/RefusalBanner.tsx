import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import type { Translator } from '../../i18n/translator';
import type { AppError } from '../../types/result';
import { Banner } from '../ui/Banner';

function explainRefusal(t: Translator, { code, params }: AppError): string {
  if (code === 'timesForUnknownOrder') {
    return t('scan.refusal.unknownOrder', { replace: params });
  }
  return t(code === 'notAWorkOrder' ? 'scan.refusal.notAWorkOrderHint' : 'scan.refusal.unchanged');
}

export function RefusalBanner({ fileName, error }: { fileName: string | null; error: AppError }) {
  const { t } = useTranslation();
  const lines = [explainRefusal(t, error), fileName].filter(Boolean);
  return <Banner tone="error" title={describeError(t, error)} message={lines.join('\n')} />;
}

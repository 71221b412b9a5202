import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { describeError } from '../../i18n/describeError';
import type { AppError } from '../../types/result';

/** Returns `describeError` with the times of an overlap on the phone's 12- or 24-hour clock. */
export function useDescribeEntryError() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (error: AppError): string => {
    const { start, end } = error.params ?? {};
    const params = {
      ...error.params,
      ...(typeof start === 'string' && { start: formatTime(start) }),
      ...(typeof end === 'string' && { end: formatTime(end) }),
    };
    return describeError(t, { ...error, params });
  };
}

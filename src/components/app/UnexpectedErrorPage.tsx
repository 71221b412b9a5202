import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { describeError } from '../../i18n/describeError';
import { exportAllData } from '../../store/dataExport/exportAllData';
import { selectHasProfile } from '../../store/selectors';
import { ErrorState } from '../common/ErrorState';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { StartupPage } from './StartupPage';

/** Offers the export, because an error that recurs at each start puts Settings out of reach. */
export function UnexpectedErrorPage({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasProfile = useAppSelector(selectHasProfile);
  const [notice, setNotice] = useState<{ tone: 'success' | 'error'; message: string } | null>(null);

  async function handleExportPress() {
    const result = await dispatch(exportAllData());
    if (!result.ok) {
      setNotice({ tone: 'error', message: describeError(t, result.error) });
    } else if (result.value === 'saved') {
      setNotice({ tone: 'success', message: t('dataExport.export.saved') });
    }
  }

  return (
    <StartupPage>
      <ErrorState
        title={t('startup.unexpectedError.title')}
        message={t('startup.unexpectedError.message')}
        onRetry={onRetry}
      >
        {hasProfile && (
          <Button
            label={t('dataExport.export.title')}
            variant="outline"
            onPress={handleExportPress}
          />
        )}
        {notice && <Banner {...notice} />}
      </ErrorState>
    </StartupPage>
  );
}

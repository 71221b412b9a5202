import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectStartupStatus } from '../../store/selectors';
import { loadData } from '../../store/startup/loadData';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Logo } from '../ui/Logo';
import { StartupPage } from './StartupPage';

/** Renders `children` once the stored data is loaded, and until then the reason why it is not. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectStartupStatus);

  if (status === 'ready') {
    return children;
  }
  return (
    <StartupPage>
      {status === 'loading' && (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <Logo size={96} />
        </View>
      )}
      {status === 'storageUnreadable' && (
        <ErrorState
          icon="database-alert-outline"
          title={t('startup.storageUnreadable.title')}
          message={t('startup.storageUnreadable.message')}
          onRetry={() => dispatch(loadData())}
        />
      )}
      {status === 'storageFromNewerVersion' && (
        <EmptyState
          icon="cellphone-arrow-down"
          tone="info"
          title={t('startup.storageFromNewerVersion.title')}
          message={t('startup.storageFromNewerVersion.message')}
        />
      )}
    </StartupPage>
  );
}

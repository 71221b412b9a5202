import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../ui/Icon';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  onRetry?(): unknown;
  /** Further buttons. */
  children?: ReactNode;
}

export function ErrorState({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
  children,
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="error"
      title={title}
      message={message}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/layout/Screen';
import { EmptyState } from './EmptyState';

/** Replaces a screen whose order was deleted while the screen was open. */
export function OrderNotFoundPage({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="clipboard-remove-outline"
        tone="neutral"
        title={t('errors.orderNotFound')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

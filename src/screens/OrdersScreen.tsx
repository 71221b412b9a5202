import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DamagedRecordsBanner } from '../components/common/DamagedRecordsBanner';
import { EmptyState } from '../components/common/EmptyState';
import { AddOrderButton } from '../components/orders/AddOrderButton';
import { OrderList } from '../components/orders/OrderList';
import { ProfileHeader } from '../components/orders/ProfileHeader';
import type { ButtonProps } from '../components/ui/Button';
import { Screen } from '../components/ui/layout/Screen';
import { useAppSelector } from '../hooks/useAppStore';
import { selectHasOrders } from '../store/orderList/orderListSelectors';
import { selectProfile } from '../store/selectors';
import type { Role } from '../types/profile';

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const hasOrders = useAppSelector(selectHasOrders);
  if (!profile) {
    return null;
  }
  const isOffice = profile.role === 'office';
  const header = <ProfileHeader profile={profile} />;

  if (hasOrders) {
    return (
      <Screen header={header} isScrollable={false} fab={<AddOrderButton isOffice={isOffice} />}>
        <OrderList isOffice={isOffice} />
      </Screen>
    );
  }

  const firstActions: Record<Role, ButtonProps> = {
    office: {
      label: t('orders.create'),
      icon: 'plus',
      onPress: () => navigation.navigate('OrderEditor'),
    },
    employee: {
      label: t('orders.scanOrImport'),
      icon: 'qrcode-scan',
      onPress: () => navigation.navigate('Scan'),
    },
  };
  return (
    <Screen header={header}>
      <DamagedRecordsBanner />
      <EmptyState
        icon="clipboard-text-clock-outline"
        title={t('orders.empty.title')}
        message={t(`orders.empty.${profile.role}`)}
        action={firstActions[profile.role]}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { ORDER_ACTION_ICONS } from '../components/orderDetail/orderActionIcons';
import { OrderDetailList } from '../components/orderDetail/OrderDetailList';
import { useOrderActions } from '../components/orderDetail/useOrderActions';
import { TimerBar } from '../components/timer/TimerBar';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/layout/Screen';
import { ActionSheet } from '../components/ui/sheets/ActionSheet';
import { listOrderActions, type OrderAction } from '../domain/orders/orderActions';
import { useAppSelector } from '../hooks/useAppStore';
import { selectOrderById, selectProfile } from '../store/selectors';
import type { RootScreenProps } from '../types/navigation';
import type { OrderAggregate } from '../types/order';
import type { Profile } from '../types/profile';
import { ConfirmActionSheet } from './modals/orderDetail/ConfirmActionSheet';

/** Below this width, two buttons would stack and leave little room for the list. */
const MIN_TWO_BUTTON_WIDTH = 340;

function OrderDetail({ aggregate, profile }: { aggregate: OrderAggregate; profile: Profile }) {
  const { t } = useTranslation();
  const { order } = aggregate;
  const { handlers, pendingAction, closeSheet } = useOrderActions(aggregate);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const maxFooterCount = width / fontScale < MIN_TWO_BUTTON_WIDTH ? 1 : 2;
  const { footerActions, menuActions } = listOrderActions(aggregate, profile.role, maxFooterCount);

  const getControlProps = (action: OrderAction) => ({
    label: t(`orderDetail.actions.${action}`),
    icon: ORDER_ACTION_ICONS[action],
    onPress: handlers[action],
  });

  return (
    <Screen
      title={order.number}
      isScrollable={false}
      headerAction={
        <IconButton
          label={t('common.moreActions')}
          icon="dots-horizontal"
          onPress={() => setIsMenuVisible(true)}
        />
      }
      aboveFooter={<TimerBar />}
      footer={
        footerActions.length > 0 && (
          <ButtonRow>
            {footerActions.map((action, index) => (
              <Button
                key={action}
                {...getControlProps(action)}
                variant={index === footerActions.length - 1 ? 'primary' : 'outline'}
              />
            ))}
          </ButtonRow>
        )
      }
    >
      <OrderDetailList
        aggregate={aggregate}
        profile={profile}
        onAddEntry={menuActions.includes('addEntry') ? handlers.addEntry : undefined}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        overline={order.number}
        title={order.title}
        actions={menuActions.map(action => ({
          ...getControlProps(action),
          isDestructive: action === 'delete',
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
      {pendingAction && (
        <ConfirmActionSheet
          action={pendingAction}
          aggregate={aggregate}
          role={profile.role}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function OrderDetailScreen({ navigation, route }: RootScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const profile = useAppSelector(selectProfile);
  const aggregate = useAppSelector(state => selectOrderById(state, orderId));

  if (!aggregate || !profile) {
    return (
      <Screen title={t('orderDetail.title')} aboveFooter={<TimerBar />}>
        <EmptyState
          icon="clipboard-remove-outline"
          tone="neutral"
          title={t('errors.orderNotFound')}
          message={t('orderDetail.notFoundMessage')}
          action={{
            label: t('orderDetail.showOrders'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }),
          }}
        />
      </Screen>
    );
  }
  // The timer bar and notifications can change `orderId` while the screen stays mounted.
  return <OrderDetail key={orderId} aggregate={aggregate} profile={profile} />;
}

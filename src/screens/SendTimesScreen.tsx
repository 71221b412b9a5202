import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { OrderNotFoundPage } from '../components/common/OrderNotFoundPage';
import { SendTimesForm } from '../components/sendTimes/SendTimesForm';
import { Screen } from '../components/ui/layout/Screen';
import { LIMITS } from '../constants/limits';
import { useAppSelector } from '../hooks/useAppStore';
import { selectProfile } from '../store/selectors';
import { selectOrdersToSend } from '../store/transfer/transferSelectors';
import type { RootScreenProps } from '../types/navigation';
import type { TimesDraft } from '../types/transfer';
import { TimesSentSheet } from './modals/transfer/TimesSentSheet';

function NothingToSendPage({ isOrderMissing }: { isOrderMissing: boolean }) {
  const { t } = useTranslation();
  if (isOrderMissing) {
    return <OrderNotFoundPage title={t('sendTimes.title')} />;
  }
  return (
    <Screen title={t('sendTimes.title')}>
      <EmptyState
        icon="check-all"
        title={t('sendTimes.allSentTitle')}
        message={t('sendTimes.allSentMessage')}
      />
    </Screen>
  );
}

export function SendTimesScreen({ navigation, route }: RootScreenProps<'SendTimes'>) {
  const orderId = route.params?.orderId;
  const profile = useAppSelector(selectProfile);
  const allOrders = useAppSelector(state => selectOrdersToSend(state, orderId));
  const orders = useMemo(() => allOrders.slice(0, LIMITS.maxTransferFileCount), [allOrders]);
  const deferredOrderCount = allOrders.length - orders.length;
  const [draft, setDraft] = useState<TimesDraft | null>(null);

  function handleSent() {
    if (deferredOrderCount === 0) {
      navigation.goBack();
    }
  }

  return (
    <>
      {profile && orders.length > 0 ? (
        <SendTimesForm
          orders={orders}
          deferredOrderCount={deferredOrderCount}
          profile={profile}
          onDraftShown={setDraft}
        />
      ) : (
        <NothingToSendPage isOrderMissing={orderId !== undefined} />
      )}
      {draft && <TimesSentSheet draft={draft} onSent={handleSent} onClose={() => setDraft(null)} />}
    </>
  );
}

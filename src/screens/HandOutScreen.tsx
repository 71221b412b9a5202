import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderNotFoundPage } from '../components/common/OrderNotFoundPage';
import { HandOutCard } from '../components/transfer/HandOutCard';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/layout/Screen';
import { buildOrderPayload } from '../domain/transfer/buildPayload';
import { encodeQrText } from '../domain/transfer/encodePayload';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useRunAction } from '../hooks/useRunAction';
import { useSnackbar } from '../hooks/useSnackbar';
import { markHandedOut } from '../store/orders/orderThunks';
import { selectOrderById, selectProfile } from '../store/selectors';
import { openOrderMail } from '../store/transfer/mailThunks';
import type { RootScreenProps } from '../types/navigation';
import { SentQuestionSheet } from './modals/transfer/SentQuestionSheet';

export function HandOutScreen({ navigation, route }: RootScreenProps<'HandOut'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const aggregate = useAppSelector(state => selectOrderById(state, route.params.orderId));
  const profile = useAppSelector(selectProfile);
  const [isAsking, setIsAsking] = useState(false);

  if (!aggregate || !profile) {
    return <OrderNotFoundPage title={t('handOut.title')} />;
  }

  const { order } = aggregate;
  const codeText = encodeQrText(buildOrderPayload(order, profile));
  const scanHint = order.assigneeName
    ? t('handOut.scanHintForAssignee', { name: order.assigneeName })
    : t('handOut.scanHint');
  const saveHandOut = () => runAction(dispatch(markHandedOut(order.id)));

  async function handleMailPress() {
    const opened = await runAction(dispatch(openOrderMail(order)));
    setIsAsking(opened.ok);
  }

  async function handleSentConfirm() {
    const saved = await saveHandOut();
    if (saved.ok) {
      setIsAsking(false);
      showSnackbar(t('handOut.handedOut', { number: order.number }));
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('handOut.title')}
      footer={
        <Button label={t('handOut.mailOrder')} icon="email-outline" onPress={handleMailPress} />
      }
    >
      <HandOutCard aggregate={aggregate} codeText={codeText} onCodeShown={saveHandOut} />
      {codeText !== null && <Banner icon="qrcode-scan" message={scanHint} />}
      {isAsking && (
        <SentQuestionSheet
          message={t('handOut.sentMessage')}
          onConfirm={handleSentConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AssignmentFields } from '../components/orderEditor/AssignmentFields';
import { CustomerFields } from '../components/orderEditor/CustomerFields';
import { OperationsField } from '../components/orderEditor/OperationsField';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/layout/Screen';
import {
  EMPTY_ORDER_FORM_VALUES,
  toDuplicateFormValues,
  toOrderFormValues,
} from '../domain/orders/orderForm';
import { orderFormSchema, type OrderFormValues } from '../domain/orders/orderSchemas';
import { useAppStore } from '../hooks/useAppStore';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../hooks/useServices';
import { useSnackbar } from '../hooks/useSnackbar';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { createOrder, updateOrder } from '../store/orders/orderThunks';
import { selectOrderById } from '../store/selectors';
import type { RootScreenProps } from '../types/navigation';

export function OrderEditorScreen({ navigation, route }: RootScreenProps<'OrderEditor'>) {
  const { orderId, templateOrderId } = route.params ?? {};
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const { createId } = useServices();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const findOrder = (id?: string) => (id ? selectOrderById(getState(), id) : undefined);
  const [defaultValues] = useState(createDefaultValues);
  const form = useForm({ resolver: valibotResolver(orderFormSchema), defaultValues });
  const { isDirty } = form.formState;
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);

  function createDefaultValues(): OrderFormValues {
    const order = findOrder(orderId ?? templateOrderId)?.order;
    if (!order) {
      return EMPTY_ORDER_FORM_VALUES;
    }
    return orderId ? toOrderFormValues(order) : toDuplicateFormValues(order, createId);
  }

  async function saveNewOrder(values: OrderFormValues) {
    const result = await runAction(dispatch(createOrder(values)));
    if (result.ok) {
      allowLeaving();
      showSnackbar(t('orderEditor.saved'));
      navigation.replace('OrderDetail', { orderId: result.value });
    }
  }

  async function saveChanges(id: string, values: OrderFormValues) {
    const result = await runAction(dispatch(updateOrder(id, values)));
    if (!result.ok) {
      return;
    }
    if (result.value.isHandOutOutdated) {
      showSnackbar(t('orderEditor.savedAfterHandOut'), {
        label: t('orderEditor.handOutAgain'),
        onPress: () => navigation.navigate('HandOut', { orderId: id }),
      });
    } else {
      showSnackbar(t('orderEditor.saved'));
    }
    allowLeaving();
    navigation.goBack();
  }

  const handleSavePress = form.handleSubmit(values =>
    orderId ? saveChanges(orderId, values) : saveNewOrder(values),
  );

  return (
    <Screen
      title={t(orderId ? 'orderEditor.editTitle' : 'orderEditor.newTitle')}
      leading="close"
      footer={<Button label={t('orderEditor.save')} onPress={handleSavePress} />}
    >
      <CustomerFields form={form} />
      <OperationsField control={form.control} orderId={orderId} />
      <AssignmentFields form={form} />
    </Screen>
  );
}

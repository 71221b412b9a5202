import { useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import type { ReminderFormValues } from '../../domain/reminders/reminderSchemas';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOrders } from '../../store/selectors';
import { SelectField } from '../ui/fields/SelectField';

export function LinkedOrderField({ control }: { control: Control<ReminderFormValues> }) {
  const { t } = useTranslation();
  const orders = useAppSelector(selectOrders);
  const { field, fieldState } = useController({ control, name: 'orderId' });
  const linkedOrderId = field.value;

  const options = useMemo(
    () => [
      { value: null, label: t('reminders.editor.noOrder') },
      ...orders
        .filter(({ order }) => order.status !== 'archived' || order.id === linkedOrderId)
        .map(({ order }) => ({
          value: order.id,
          label: formatOrderHeading(order),
          description: order.customerName,
        })),
    ],
    [orders, linkedOrderId, t],
  );

  return (
    <SelectField
      label={t('reminders.editor.order')}
      icon="clipboard-text-outline"
      options={options}
      value={linkedOrderId}
      onChange={field.onChange}
      error={fieldState.error}
      hint={linkedOrderId ? t('reminders.editor.orderHint') : undefined}
    />
  );
}

import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderFormValues } from '../../domain/orders/orderSchemas';
import { matchSuggestions } from '../../domain/suggestions/suggestions';
import { useSuggestions } from '../../hooks/useSuggestions';
import { selectCustomerSuggestions } from '../../store/suggestions/suggestionSelectors';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/fields/FormTextField';
import { getNextFieldProps } from '../ui/fields/getNextFieldProps';

/** The order's title, and whom and where the work is for. */
export function CustomerFields({ form }: { form: UseFormReturn<OrderFormValues> }) {
  const { t } = useTranslation();
  const { control, getValues, setFocus, setValue } = form;
  const customers = useSuggestions(selectCustomerSuggestions);
  const customerName = useWatch({ control, name: 'customerName' });

  function fillField(name: 'customerName' | 'siteAddress' | 'customerPhone', text: string) {
    setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  function handleCustomerPress(text: string) {
    const earlierOrder = customers.find(suggestion => suggestion.text === text)?.value;
    fillField('customerName', text);
    fillField('siteAddress', getValues('siteAddress') || (earlierOrder?.siteAddress ?? ''));
    fillField('customerPhone', getValues('customerPhone') || (earlierOrder?.customerPhone ?? ''));
  }

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="title"
        label={t('orderEditor.title')}
        placeholder={t('orderEditor.titlePlaceholder')}
        {...getNextFieldProps(() => setFocus('customerName'))}
      />
      <FormTextField
        control={control}
        name="customerName"
        label={t('orderEditor.customer')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={customerName.trim() === '' ? [] : matchSuggestions(customers, customerName)}
        onSuggestionPress={handleCustomerPress}
        {...getNextFieldProps(() => setFocus('siteAddress'))}
      />
      <FormTextField
        control={control}
        name="siteAddress"
        label={t('orderEditor.siteAddress')}
        icon="map-marker-outline"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(() => setFocus('customerPhone'))}
      />
      <FormTextField
        control={control}
        name="customerPhone"
        label={t('orderEditor.customerPhone')}
        icon="phone-outline"
        placeholder={t('common.optional')}
        inputMode="tel"
        returnKeyType="done"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

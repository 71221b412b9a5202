import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSignedAt } from '../../documents/pdf/sheetText';
import { sumDurationMinutes } from '../../domain/entries/entryState';
import { requiresSending } from '../../domain/orders/orderActions';
import { getSignatureCoverage } from '../../domain/signatures/signatureCoverage';
import { isUnsentSignature } from '../../domain/transfer/unsentChanges';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectProfile } from '../../store/selectors';
import { removeSignature } from '../../store/signatures/signatureThunks';
import { spacing } from '../../theme/metrics';
import type { OrderAggregate } from '../../types/order';
import type { Signature } from '../../types/signature';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { SignatureImage } from './SignatureImage';

interface SignatureCardProps {
  signature: Signature;
  aggregate: OrderAggregate;
}

export function SignatureCard({ signature, aggregate }: SignatureCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const { requestConfirmation } = useFeedback();
  const role = useAppSelector(state => selectProfile(state)?.role);
  const { order, entries, summary } = aggregate;
  const coverage = useMemo(() => getSignatureCoverage(signature, entries), [signature, entries]);
  const isUnsent = isUnsentSignature(signature);
  const awaitsSending = isUnsent && role !== undefined && requiresSending(order, role);
  const name = signature.signerName;

  async function handleRemovePress() {
    const isConfirmed = await requestConfirmation({
      title: t('signature.removeTitle'),
      message: t('signature.removeMessage', { name }),
      confirmLabel: t('signature.remove'),
      isDestructive: true,
    });
    const reference = { orderId: order.id, signatureId: signature.id };
    if (isConfirmed && (await runAction(dispatch(removeSignature(reference)))).ok) {
      showSnackbar(t('signature.removed'));
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.signer}>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption">{formatSignedAt(signature, formatters)}</Text>
        </View>
        {isUnsent && (
          <IconButton
            label={t('signature.removeLabel', { name })}
            icon="trash-can-outline"
            color="secondaryText"
            onPress={handleRemovePress}
          />
        )}
      </View>
      <View style={styles.pills}>
        {coverage.state === 'complete' ? (
          <Pill label={t('signature.signed')} tone="success" />
        ) : (
          <Pill label={t('signature.changed')} tone="warning" />
        )}
        {awaitsSending && <Pill label={t('signature.notSent')} tone="warning" />}
        {signature.sentAt !== null && <Pill label={t('signature.sent')} tone="info" />}
      </View>
      <Text variant="caption">
        {t(`signature.details.${coverage.state}`, {
          covered: formatters.formatHours(sumDurationMinutes(coverage.coveredEntries)),
          total: formatters.formatHours(summary.recordedMinutes),
        })}
      </Text>
      <SignatureImage signature={signature} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  signer: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

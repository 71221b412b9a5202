import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOrderById } from '../../store/selectors';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { SignatureCard } from './SignatureCard';

const INITIAL_SIGNATURE_COUNT = 2;

/** The order's signatures, newest first. Renders nothing while it has none. */
export function SignatureSection({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const aggregate = useAppSelector(state => selectOrderById(state, orderId));
  const [isExpanded, setIsExpanded] = useState(false);
  if (!aggregate || aggregate.signatures.length === 0) {
    return null;
  }
  const signatures = [...aggregate.signatures].reverse();
  const shownSignatures = isExpanded ? signatures : signatures.slice(0, INITIAL_SIGNATURE_COUNT);

  return (
    <View style={styles.section}>
      <SectionHeader title={t('signature.sectionTitle', { count: signatures.length })} />
      {shownSignatures.map(signature => (
        <SignatureCard key={signature.id} signature={signature} aggregate={aggregate} />
      ))}
      {shownSignatures.length < signatures.length && (
        <Button
          variant="text"
          label={t('signature.showAll', { count: signatures.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});

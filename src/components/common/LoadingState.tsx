import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('common.loading')}
      style={styles.container}
    >
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      {message ? (
        <Text variant="description" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});

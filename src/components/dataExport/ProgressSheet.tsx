import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/metrics';
import { ProgressBar } from '../ui/ProgressBar';
import { BottomSheet } from '../ui/sheets/BottomSheet';
import { Text } from '../ui/Text';

interface ProgressSheetProps {
  title: string;
  message: string;
  /** From 0 to 1; `null` hides the sheet. */
  progress: number | null;
}

function ignoreClose() {}

/** Cannot be closed, so that the data does not change while it is copied or replaced. */
export function ProgressSheet({ title, message, progress }: ProgressSheetProps) {
  const { t } = useTranslation();
  if (progress === null) {
    return null;
  }
  return (
    <BottomSheet isVisible title={title} message={message} onClose={ignoreClose}>
      <View style={styles.progress}>
        <ProgressBar label={title} progress={progress} />
        <Text variant="caption" isTabular>
          {t('dataExport.percent', { percent: Math.round(progress * 100) })}
        </Text>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingVertical: spacing.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const CORNERS_PATH =
  'M2 20V10Q2 2 10 2H20M80 2H90Q98 2 98 10V20M98 80V90Q98 98 90 98H80M20 98H10Q2 98 2 90V80';

interface ViewfinderProps {
  /** Given when a code is being ignored because it was already shown. */
  onScanAgain?(): void;
}

export function Viewfinder({ onScanAgain }: ViewfinderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.72, height * 0.36);

  return (
    <View style={styles.container}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.inverseAccent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      {onScanAgain ? (
        <Button
          label={t('scan.scanAgain')}
          icon="refresh"
          variant="outline"
          isCompact
          onPress={onScanAgain}
        />
      ) : (
        <View style={[styles.hint, { backgroundColor: colors.inverseSurface }]}>
          <Text variant="captionStrong" color="inverseHeading" isCentered>
            {t('scan.aimHint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: 15, borderRadius: radius.bar },
});

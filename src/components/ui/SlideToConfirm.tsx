import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SwipeButton from 'rn-swipe-button';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { spacing } from '../../theme/metrics';
import { fontFamilies } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { Button } from './Button';
import { Icon } from './Icon';

const THUMB_SIZE = 52;

interface SlideToConfirmProps {
  label: string;
  /** While a returned promise is pending, further confirmations are ignored. */
  onConfirm(): unknown;
}

function SlideArrow() {
  return <Icon name="chevron-double-right" size={26} color="onPrimary" />;
}

export function SlideToConfirm({ label, onConfirm }: SlideToConfirmProps) {
  const { t } = useTranslation();
  const colors = useColors();
  // A new key returns the thumb to its start, so that a failed action can be repeated.
  const [attemptCount, setAttemptCount] = useState(0);
  const { run, isPending } = useAsyncHandler(async () => {
    await onConfirm();
    setAttemptCount(count => count + 1);
  });

  return (
    <View>
      {/* Screen readers use the button: the library's own hints exist only in English. */}
      <View accessibilityElementsHidden importantForAccessibility="no-hide-descendants">
        <SwipeButton
          key={attemptCount}
          title={label}
          height={THUMB_SIZE}
          screenReaderEnabled={false}
          onSwipeSuccess={() => run()}
          thumbIconComponent={SlideArrow}
          thumbIconBackgroundColor={colors.primary}
          thumbIconBorderColor={colors.primary}
          railBackgroundColor={colors.successContainer}
          railBorderColor={colors.successContainer}
          railFillBackgroundColor={colors.primary}
          railFillBorderColor={colors.primary}
          titleColor={colors.success}
          titleFontSize={15}
          titleMaxFontScale={1.3}
          titleMaxLines={2}
          titleStyles={styles.title}
          containerStyles={styles.rail}
          railStyles={styles.fill}
        />
      </View>
      <Button
        label={t('common.confirmByTap')}
        variant="text"
        isCompact
        isBusy={isPending}
        onPress={run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { margin: 0, borderWidth: 0 },
  fill: { marginVertical: spacing.xs, marginLeft: spacing.xs },
  title: {
    left: THUMB_SIZE + spacing.sm,
    right: THUMB_SIZE,
    fontFamily: fontFamilies.bold,
    textAlign: 'center',
  },
});

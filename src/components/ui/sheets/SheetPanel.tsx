import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { radius, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/useColors';
import { IsOnSurfaceContext } from '../Card';
import { FormScrollView } from '../layout/FormScrollView';
import { Snackbar } from '../Snackbar';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';
import { useIsTopmostSheet } from './SheetHost';
import { useDragToClose } from './useDragToClose';

const SHEET_MARGIN = 20;
const SLIDE_DISTANCE = 480;

export interface SheetPanelProps extends SheetHeadingProps {
  /** Called for the scrim, the handle, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children?: ReactNode;
  /** Stays in view beneath the content. */
  footer?: ReactNode;
  /** Pass `false` when the content is a list, which scrolls itself. */
  isScrollable?: boolean;
}

export function SheetPanel({
  onClose,
  children,
  footer,
  isScrollable = true,
  ...headingProps
}: SheetPanelProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostSheet();
  const openRatio = useAnimatedNumber(1, 0);
  const { dragOffset, dragHandlers } = useDragToClose(onClose);
  const slideOffset = openRatio.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  useHardwareBack(onClose);
  // `KeyboardAvoidingView` misses a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  const content = (
    <>
      <SheetHeading {...headingProps} />
      {children}
    </>
  );

  return (
    <View aria-hidden={!isTopmost} onAccessibilityEscape={onClose} style={styles.overlay}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: openRatio }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.fill, { minHeight: insets.top + spacing.xl }]}
        />
        {isTopmost && <Snackbar />}
        <Animated.View
          role="dialog"
          aria-label={headingProps.title}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom,
              transform: [{ translateY: slideOffset }, { translateY: dragOffset }],
            },
          ]}
        >
          <View style={styles.handleArea} {...dragHandlers}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
          </View>
          <IsOnSurfaceContext value={true}>
            {isScrollable ? (
              <FormScrollView style={styles.shrink} contentStyle={styles.content}>
                {content}
              </FormScrollView>
            ) : (
              <View style={[styles.shrink, styles.content]}>{content}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </IsOnSurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  shrink: { flexGrow: 0, flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 14 },
  handle: { width: 40, height: 5, borderRadius: radius.round },
  content: { gap: 14, paddingHorizontal: SHEET_MARGIN, paddingBottom: 14 },
  footer: { gap: spacing.sm, paddingHorizontal: SHEET_MARGIN, paddingBottom: spacing.md },
});

import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { spacing } from '../../../theme/metrics';
import { IsOnSurfaceContext } from '../Card';
import { FormScrollView } from '../layout/FormScrollView';
import { KeyboardAvoidingArea } from '../layout/KeyboardAvoidingArea';
import { Snackbar } from '../Snackbar';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';
import { useIsTopmostSheet } from './SheetHost';
import { SheetScrim, SheetSurface } from './SheetLayers';
import { useDragToClose } from './useDragToClose';
import { useSheetExit } from './useSheetExit';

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
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostSheet();
  const openRatio = useAnimatedNumber(1, 0);
  const { dragOffset, dragHandlers } = useDragToClose(onClose);
  const handlePanelLayout = useSheetExit(dragOffset);
  const slideOffset = openRatio.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  useHardwareBack(onClose);
  // This blurs the field beneath the sheet. A field with `autoFocus` takes the focus later.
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
      <SheetScrim opacity={openRatio} />
      <KeyboardAvoidingArea bottomInset={insets.bottom} style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.fill, { minHeight: insets.top + spacing.xl }]}
        />
        {isTopmost && <Snackbar />}
        <SheetSurface
          role="dialog"
          aria-label={headingProps.title}
          dragHandlers={dragHandlers}
          onLayout={handlePanelLayout}
          style={{
            paddingBottom: insets.bottom,
            transform: [{ translateY: slideOffset }, { translateY: dragOffset }],
          }}
        >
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
        </SheetSurface>
      </KeyboardAvoidingArea>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  shrink: { flexGrow: 0, flexShrink: 1 },
  content: { gap: 14, paddingHorizontal: SHEET_MARGIN, paddingBottom: 6 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SHEET_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { StatusBar, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/useColors';
import { FAB_CLEARANCE } from '../Fab';
import { useOpenSheetIds } from '../sheets/SheetHost';
import { Snackbar } from '../Snackbar';
import { FormScrollView } from './FormScrollView';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title?: string;
  /** A line beneath the title, such as the order that the screen belongs to. */
  subtitle?: string;
  /** Defaults to `none` on a tab, which shows the large title, and to `back` elsewhere. */
  leading?: 'back' | 'close' | 'none';
  headerAction?: ReactNode;
  /** Shown in place of the title. */
  header?: ReactNode;
  /** Fills the screen behind everything else, such as a camera image. The header turns light. */
  backdrop?: ReactNode;
  /** Pass `false` when the content is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  fab?: ReactNode;
  aboveFooter?: ReactNode;
  footer?: ReactNode;
  /** Omits the footer's background and border. */
  isFooterPlain?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  leading,
  headerAction,
  header,
  backdrop,
  isScrollable = true,
  contentStyle,
  fab,
  aboveFooter,
  footer,
  isFooterPlain,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasOpenSheet = useOpenSheetIds().length > 0;
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const footerFill = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <KeyboardAvoidingArea
      bottomInset={bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {backdrop && isFocused && <StatusBar barStyle="light-content" />}
      {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header}
        {title !== undefined && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            leading={leading ?? (isTab ? 'none' : 'back')}
            action={headerAction}
            isInverse={Boolean(backdrop)}
          />
        )}
        <View style={styles.fill}>
          {isScrollable ? (
            <FormScrollView
              contentStyle={[styles.content, Boolean(fab) && styles.fabClearance, contentStyle]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          <View style={styles.floating}>
            {isFocused && !hasOpenSheet && <Snackbar />}
            {fab}
          </View>
        </View>
        {aboveFooter}
        {footer && (
          <View style={[styles.footer, !isFooterPlain && [styles.footerBorder, footerFill]]}>
            {footer}
          </View>
        )}
        <View style={[{ height: bottomInset }, Boolean(footer) && !isFooterPlain && footerFill]} />
      </View>
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  fabClearance: { paddingBottom: FAB_CLEARANCE },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footerBorder: { borderTopWidth: 1 },
});

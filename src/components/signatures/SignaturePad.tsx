import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIGNATURE_VIEW_BOX } from '../../domain/signatures/signatureSchema';
import { lightColors, printColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';
import { SignatureDrawing } from './SignatureDrawing';
import { useStrokeResponder } from './useStrokeResponder';

interface SignaturePadProps {
  path: string;
  isInvalid: boolean;
  onStrokeEnd(strokePath: string): void;
}

/** Keep it outside any scroll view: on iOS, one scrolls even while the pad is the responder. */
export function SignaturePad({ path, isInvalid, onStrokeEnd }: SignaturePadProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { activePath, responderProps } = useStrokeResponder(onStrokeEnd);
  const hasInk = path !== '' || activePath !== '';

  return (
    <View style={[styles.frame, { borderColor: isInvalid ? colors.error : colors.accent }]}>
      <View
        accessible
        role="img"
        aria-label={t('signature.padLabel')}
        style={styles.paper}
        {...responderProps}
      >
        <View style={styles.baseline}>
          <Text
            variant="caption"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={[styles.hint, hasInk && styles.hidden]}
          >
            {t('signature.padHint')}
          </Text>
        </View>
        <SignatureDrawing path={path} />
        <SignatureDrawing path={activePath} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: SIGNATURE_VIEW_BOX.width,
    alignSelf: 'center',
    borderWidth: 2,
    borderRadius: radius.card,
    backgroundColor: printColors.paper,
    overflow: 'hidden',
  },
  paper: { aspectRatio: SIGNATURE_VIEW_BOX.width / SIGNATURE_VIEW_BOX.height },
  // The paper is white in both themes, so its marks take the light theme's colours.
  baseline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: lightColors.switchTrack,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  hint: { color: lightColors.secondaryText, userSelect: 'none' },
});

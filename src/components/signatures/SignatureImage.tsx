import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { printColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { Signature } from '../../types/signature';
import { SignatureDrawing } from './SignatureDrawing';

export function SignatureImage({ signature }: { signature: Signature }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.drawingLabel', { name: signature.signerName })}
      style={[styles.paper, { borderColor: colors.border }]}
    >
      <SignatureDrawing path={signature.path} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    height: 104,
    borderWidth: 1,
    borderRadius: radius.field,
    backgroundColor: printColors.paper,
    overflow: 'hidden',
  },
});

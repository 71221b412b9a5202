import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_STROKE_WIDTH, smoothPath } from '../../domain/signatures/signaturePath';
import { SIGNATURE_VIEW_BOX } from '../../domain/signatures/signatureSchema';
import { printColors } from '../../theme/colors';

function Drawing({ path }: { path: string }) {
  const { width, height } = SIGNATURE_VIEW_BOX;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {path !== '' && (
          <Path
            d={smoothPath(path)}
            fill="none"
            stroke={printColors.ink}
            strokeWidth={SIGNATURE_STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

/** Fills its parent, and takes no touches. */
export const SignatureDrawing = memo(Drawing);

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});

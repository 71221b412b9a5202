import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { logoColors } from '../../theme/colors';

export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" strokeLinecap="round">
      <Rect width={96} height={96} rx={24} fill={logoColors.tile} />
      <Path
        d="M28 24a5 5 0 0 1 5-5h30a5 5 0 0 1 5 5v53l-6.7-5-6.6 5-6.7-5-6.7 5-6.6-5-6.7 5z"
        fill={logoColors.slip}
      />
      <Circle cx={48} cy={42} r={12} stroke={logoColors.ink} strokeWidth={4} />
      <Path
        d="M48 35.5V42l4.5 3"
        stroke={logoColors.clockHands}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path d="M38 62h20" stroke={logoColors.ink} strokeWidth={4} />
    </Svg>
  );
}

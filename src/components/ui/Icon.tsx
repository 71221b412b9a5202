import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ColorRole } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text next to it carries the meaning. */
export function Icon({ name, size = 22, color = 'secondaryText' }: IconProps) {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

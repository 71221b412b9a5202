import { Text } from './Text';

interface FigureProps {
  value: string;
  unit?: string;
  isCentered?: boolean;
}

/** A large number with a smaller unit. */
export function Figure({ value, unit, isCentered }: FigureProps) {
  return (
    <Text variant="figure" isCentered={isCentered}>
      {value}
      {unit && (
        <Text variant="cardTitle" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

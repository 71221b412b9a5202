import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme/metrics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `none` shows the large title of a tab. */
  leading: 'back' | 'close' | 'none';
  action?: ReactNode;
  /** Light text, over a camera image. */
  isInverse?: boolean;
}

const LEADING_ICONS = { back: 'chevron-left', close: 'close' } as const;

export function ScreenHeader({ title, subtitle, leading, action, isInverse }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = isInverse ? 'inverseHeading' : 'heading';
  const isLarge = leading === 'none';

  return (
    <View style={[styles.header, isLarge && styles.large]}>
      {!isLarge && (
        <IconButton
          label={t(`common.${leading}`)}
          icon={LEADING_ICONS[leading]}
          color={color}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={isLarge ? styles.largeTitle : styles.title}>
        <Text
          role="heading"
          variant={isLarge ? 'screenTitle' : 'header'}
          color={color}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 2,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  large: {
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    alignContent: 'center',
  },
  title: { flex: 1 },
  subtitle: { marginBottom: spacing.xs },
  largeTitle: { flexGrow: 1, flexShrink: 1 },
});

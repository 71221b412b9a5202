import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { Text, type TextProps } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_LINE_COUNT = 3;
/** More characters than the collapsed lines hold, so that "Show more" always reveals something. */
const MAX_SHORT_TEXT_LENGTH = 200;

/** Shows a short text in full, and the first lines of a long one with "Show more". */
export function ExpandableText({ text, ...textProps }: TextProps & { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_SHORT_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT + 1;
  const toggleLabel = t(isExpanded ? 'orderDetail.showLess' : 'orderDetail.showMore');

  return (
    <View>
      <Text {...textProps} numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isLong && (
        <Touchable
          label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="captionStrong" color="primary">
            {toggleLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm, justifyContent: 'center' },
});

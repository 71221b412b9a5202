import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View, type ViewProps } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The library's types omit `children`.
declare module 'react-native-swipe-list-view' {
  interface IPropsSwipeRow<T> {
    item: T;
    children: ReactNode;
  }
}

const BUTTON_WIDTH = 88;

type DeleteActionProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeToDeleteRowProps {
  /** Names the revealed button and the screen reader's action: "Delete Tiling". */
  deleteLabel: string;
  onDelete(): void;
  /** Spread `actionProps` on the row's control, to offer deletion to screen readers. */
  children(actionProps: DeleteActionProps): ReactNode;
  isDisabled?: boolean;
}

/** Drops the props that `SwipeRow` injects into its children, which a `View` does not know. */
function Layer({ style, children }: ViewProps) {
  return <View style={style}>{children}</View>;
}

export function SwipeToDeleteRow({
  deleteLabel,
  onDelete,
  children,
  isDisabled,
}: SwipeToDeleteRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleDeletePress() {
    rowRef.current?.closeRow();
    onDelete();
  }

  if (isDisabled) {
    return children({});
  }
  return (
    <SwipeRow
      ref={rowRef}
      disableRightSwipe
      rightOpenValue={-BUTTON_WIDTH}
      stopRightSwipe={-1.5 * BUTTON_WIDTH}
      closeOnRowPress={false}
      recalculateHiddenLayout
      useNativeDriver={false}
      swipeGestureBegan={() => setIsRevealed(true)}
      onRowDidClose={() => setIsRevealed(false)}
    >
      <Layer style={[styles.back, isRevealed && { backgroundColor: colors.error }]}>
        {isRevealed && (
          <Touchable label={deleteLabel} onPress={handleDeletePress} style={styles.button}>
            <Icon name="trash-can-outline" color="onError" />
            <Text variant="captionStrong" color="onError" maxFontSizeMultiplier={1.3}>
              {t('common.delete')}
            </Text>
          </Touchable>
        )}
      </Layer>
      <Layer style={{ backgroundColor: colors.surface }}>
        {children({
          accessibilityActions: [{ name: 'delete', label: deleteLabel }],
          onAccessibilityAction: () => onDelete(),
        })}
        {isRevealed && (
          <Touchable
            label={t('common.cancel')}
            onPress={() => rowRef.current?.closeRow()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Layer>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  back: { flex: 1, alignItems: 'flex-end' },
  button: { flex: 1, width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' },
});

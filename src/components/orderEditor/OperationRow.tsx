import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OperationInput } from '../../domain/orders/orderSchemas';
import { formatMinutes } from '../../domain/time/durationText';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SwipeToDeleteRow } from '../ui/SwipeToDeleteRow';

interface OperationRowProps {
  operation: OperationInput;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
  onMove(step: -1 | 1): void;
  onDelete(): void;
}

export function OperationRow(props: OperationRowProps) {
  const { operation, isFirst, isLast, onPress, onMove, onDelete } = props;
  const { t } = useTranslation();
  const { name, plannedHours } = operation;
  const subtitle = plannedHours
    ? t('common.plannedHours', { duration: formatMinutes(plannedHours * 60) })
    : t('orderEditor.noPlannedHours');

  return (
    <SwipeToDeleteRow deleteLabel={t('orderEditor.deleteOperation', { name })} onDelete={onDelete}>
      {actionProps => (
        <View style={styles.row}>
          <View style={styles.texts}>
            <ListRow
              {...actionProps}
              title={name}
              subtitle={subtitle}
              hasChevron={isFirst && isLast}
              onPress={onPress}
            />
          </View>
          {!(isFirst && isLast) && (
            <View style={styles.arrows}>
              <IconButton
                label={t('orderEditor.moveUp', { name })}
                icon="chevron-up"
                color="secondaryText"
                isDisabled={isFirst}
                onPress={() => onMove(-1)}
              />
              <IconButton
                label={t('orderEditor.moveDown', { name })}
                icon="chevron-down"
                color="secondaryText"
                isDisabled={isLast}
                onPress={() => onMove(1)}
              />
            </View>
          )}
        </View>
      )}
    </SwipeToDeleteRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  arrows: { flexDirection: 'row', paddingRight: spacing.xs },
});

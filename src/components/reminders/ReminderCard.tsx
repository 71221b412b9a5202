import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReminderListItem, ReminderState } from '../../domain/reminders/reminderList';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { GroupedRow } from '../ui/RowGroup';
import { SwipeToDeleteRow } from '../ui/SwipeToDeleteRow';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useReminderTexts } from './useReminderTexts';

/** Above this scale, the texts need the icon's width. */
const MAX_FONT_SCALE_WITH_ICON = 1.3;

const STATE_APPEARANCES: Record<ReminderState, { icon: IconName; tone: Tone }> = {
  on: { icon: 'bell-ring-outline', tone: 'success' },
  off: { icon: 'bell-off-outline', tone: 'neutral' },
  past: { icon: 'history', tone: 'neutral' },
  blocked: { icon: 'bell-cancel-outline', tone: 'warning' },
  limitReached: { icon: 'bell-alert-outline', tone: 'warning' },
};

interface ReminderCardProps {
  item: ReminderListItem;
  onPress(): void;
  onEnabledChange(isEnabled: boolean): void;
  onDelete(): void;
}

export function ReminderCard({ item, onPress, onEnabledChange, onDelete }: ReminderCardProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { time, schedule, order, status } = useReminderTexts(item);
  const { title, enabled } = item.reminder;
  const { icon, tone } = STATE_APPEARANCES[item.state];

  return (
    <View style={styles.card}>
      <GroupedRow isFirst isLast>
        <SwipeToDeleteRow deleteLabel={t('reminders.deleteNamed', { title })} onDelete={onDelete}>
          {actionProps => (
            <View style={styles.row}>
              <Touchable
                {...actionProps}
                label={[title, time, schedule, order, status].filter(Boolean).join(', ')}
                onPress={onPress}
                style={styles.content}
              >
                {fontScale <= MAX_FONT_SCALE_WITH_ICON && <IconTile icon={icon} tone={tone} />}
                <View style={styles.texts}>
                  <View style={styles.heading}>
                    <Text variant="value">{time}</Text>
                    <Text variant="caption">{schedule}</Text>
                  </View>
                  <Text variant="rowTitle" weight="semiBold">
                    {title}
                  </Text>
                  {order && (
                    <Text variant="caption" numberOfLines={2}>
                      {order}
                    </Text>
                  )}
                  {status && (
                    <Text variant="caption" color={tone === 'warning' ? 'warning' : undefined}>
                      {status}
                    </Text>
                  )}
                </View>
              </Touchable>
              {item.state !== 'past' && (
                <Switch label={title} value={enabled} onChange={onEnabledChange} />
              )}
            </View>
          )}
        </SwipeToDeleteRow>
      </GroupedRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});

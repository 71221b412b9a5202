import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countOverdueDays } from '../../domain/orders/dueDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import { sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { WorkOrder } from '../../types/order';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ExpandableText } from './ExpandableText';
import { OrderAttribute } from './OrderAttribute';

const MAX_LARGE_TITLE_LENGTH = 40;

export function OrderHeaderCard({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const { systemLinks, logger } = useServices();
  const showSnackbar = useSnackbar();
  const overdueDayCount = countOverdueDays(order, useToday());
  const { customerName, customerPhone, siteAddress, dueDate, assigneeName, notes } = order;
  const isOverdue = overdueDayCount > 0;
  const dueTexts = [
    dueDate && t('common.dueDate', { date: formatDate(dueDate) }),
    isOverdue && t('orderDetail.overdue', { count: overdueDayCount }),
  ];

  function openApp(method: 'openDialer' | 'openMap', argument: string) {
    return systemLinks[method](argument).catch(error => {
      logger.logError(`${method} failed`, error);
      showSnackbar(t(`orderDetail.linkFailures.${method}`));
    });
  }

  return (
    <Card hasCornerCircle style={styles.card}>
      <StatusPill status={order.status} />
      <Text
        role="heading"
        variant={order.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'screenTitle'}
      >
        {order.title}
      </Text>
      <View style={styles.body}>
        <View style={styles.attributes}>
          <OrderAttribute
            icon="account-outline"
            text={[customerName, customerPhone].filter(Boolean).join('\n')}
          />
          {siteAddress !== '' && (
            <Touchable
              role="link"
              label={t('orderDetail.openMap', { address: siteAddress })}
              onPress={() => openApp('openMap', siteAddress)}
              style={styles.link}
            >
              <OrderAttribute
                icon="map-marker-outline"
                text={siteAddress}
                color="primary"
                weight="semiBold"
              />
            </Touchable>
          )}
          {dueDate !== null && (
            <OrderAttribute
              icon="calendar-blank-outline"
              text={dueTexts.filter(Boolean).join('\n')}
              color={isOverdue ? 'error' : undefined}
              weight={isOverdue ? 'semiBold' : undefined}
            />
          )}
          {assigneeName !== '' && (
            <OrderAttribute
              icon="account-hard-hat-outline"
              text={t('orderDetail.assignee', { name: assigneeName })}
            />
          )}
        </View>
        {customerPhone !== '' && (
          <IconButton
            label={t('orderDetail.call', { name: customerName })}
            icon="phone"
            tone="success"
            onPress={() => openApp('openDialer', customerPhone)}
          />
        )}
      </View>
      {notes !== '' && (
        <View style={[styles.notes, { borderColor: colors.border }]}>
          <Text variant="label">{t('orderDetail.notes')}</Text>
          <ExpandableText text={notes} selectable />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  attributes: { flex: 1, gap: 6 },
  // The target reaches over the plain lines above and below it.
  link: {
    zIndex: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -13,
    paddingVertical: 13,
    justifyContent: 'center',
  },
  notes: { gap: spacing.xs, marginTop: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1 },
});

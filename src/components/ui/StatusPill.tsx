import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/colors';
import type { OrderStatus } from '../../types/order';
import { Pill } from './Pill';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  handed_out: 'info',
  received: 'tertiary',
  in_progress: 'warning',
  done: 'success',
  invoiced: 'info',
  archived: 'neutral',
};

export function StatusPill({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

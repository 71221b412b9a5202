import { getOperationName } from '../../domain/orders/operations';
import type { TimerTarget } from '../../types/timer';
import { selectOrderById, selectTimer } from '../selectors';
import type { RootState } from '../storeTypes';

export function selectTimerOrder(state: RootState) {
  const timer = selectTimer(state);
  return timer ? selectOrderById(state, timer.orderId)?.order : undefined;
}

export function selectOperationName(state: RootState, { orderId, operationId }: TimerTarget) {
  const aggregate = selectOrderById(state, orderId);
  return aggregate ? getOperationName(aggregate.order, operationId) : '';
}

export function selectTimerStatus(state: RootState, { orderId, operationId }: TimerTarget) {
  const timer = selectTimer(state);
  if (timer?.orderId !== orderId || timer.operationId !== operationId) {
    return 'stopped';
  }
  return timer.pausedAt === null ? 'running' : 'paused';
}

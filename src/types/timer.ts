import type { LocalTimestamp } from './time';

export interface RunningTimer {
  /** The id of the entry that this timer becomes, so that it cannot be saved twice. */
  entryId: string;
  orderId: string;
  operationId: string;
  employeeName: string;
  /** Includes seconds, like `pausedAt`. */
  start: LocalTimestamp;
  pausedAt: LocalTimestamp | null;
  /** The sum of all finished pauses. */
  pausedSeconds: number;
}

/** The operation on which a timer runs. */
export type TimerTarget = Pick<RunningTimer, 'orderId' | 'operationId'>;

export type TimerErrorCode =
  | 'timerNotRunning'
  | 'timerAlreadyRunning'
  | 'timerEndUnconfirmed'
  | 'timerTooShort'
  | 'timerClockSetBack';

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HoursFilter } from './hours';
import type { TimerTarget } from './timer';

export type TabParamList = {
  Orders: undefined;
  /** `orderId` opens the book of hours filtered to all entries of that order. */
  Hours: { orderId: string } | undefined;
  Reminders: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without parameters, creates an order. `templateOrderId` prefills a duplicate. */
  OrderEditor: { orderId?: string; templateOrderId?: string } | undefined;
  OrderDetail: { orderId: string };
  HandOut: { orderId: string };
  /** `shouldPickFiles` opens the file picker at once. */
  Scan: { shouldPickFiles: boolean } | undefined;
  /** Without `entryId`, adds an entry. `shouldRevealDetails` scrolls to the note and materials. */
  EntryEditor: { orderId: string; entryId?: string; shouldRevealDetails?: boolean };
  /** Reviews the running timer's entry. `nextTarget` starts after it is saved or discarded. */
  TimerReview: { nextTarget: TimerTarget } | undefined;
  /** Without parameters, sends the unsent changes of all orders. */
  SendTimes: { orderId: string } | undefined;
  Report: { filter: HoursFilter };
  Signature: { orderId: string };
  JobSheet: { orderId: string };
  /** Without `reminderId`, adds a reminder, linked to `orderId` if given. */
  ReminderEditor: { reminderId?: string; orderId?: string } | undefined;
  Settings: undefined;
  Privacy: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

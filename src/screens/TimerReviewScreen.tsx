import { Screen } from '../components/ui/layout/Screen';

export function TimerReviewScreen() {
  return <Screen title="TimerReview" />;
}

import { Screen } from '../components/ui/layout/Screen';

export function SendTimesScreen() {
  return <Screen title="SendTimes" />;
}

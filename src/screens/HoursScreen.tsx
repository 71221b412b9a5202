import { Screen } from '../components/ui/layout/Screen';

export function HoursScreen() {
  return <Screen title="Hours" />;
}

import { Screen } from '../components/ui/layout/Screen';

export function RemindersScreen() {
  return <Screen title="Reminders" />;
}

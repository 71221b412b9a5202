import { Screen } from '../components/ui/layout/Screen';

export function ReminderEditorScreen() {
  return <Screen title="ReminderEditor" />;
}

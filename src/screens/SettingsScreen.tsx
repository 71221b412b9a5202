import { Screen } from '../components/ui/layout/Screen';

export function SettingsScreen() {
  return <Screen title="Settings" />;
}

import { Screen } from '../components/ui/layout/Screen';

export function PrivacyScreen() {
  return <Screen title="Privacy" />;
}

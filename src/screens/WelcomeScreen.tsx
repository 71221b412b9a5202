import { Screen } from '../components/ui/layout/Screen';

export function WelcomeScreen() {
  return <Screen title="Welcome" />;
}

import { Screen } from '../components/ui/layout/Screen';

export function HandOutScreen() {
  return <Screen title="HandOut" />;
}

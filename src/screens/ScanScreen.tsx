import { Screen } from '../components/ui/layout/Screen';

export function ScanScreen() {
  return <Screen title="Scan" />;
}

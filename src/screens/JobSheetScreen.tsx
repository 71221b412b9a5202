import { Screen } from '../components/ui/layout/Screen';

export function JobSheetScreen() {
  return <Screen title="JobSheet" />;
}

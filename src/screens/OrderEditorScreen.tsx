import { Screen } from '../components/ui/layout/Screen';

export function OrderEditorScreen() {
  return <Screen title="OrderEditor" />;
}

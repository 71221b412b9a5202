import { Screen } from '../components/ui/layout/Screen';

export function EntryEditorScreen() {
  return <Screen title="EntryEditor" />;
}

import { Screen } from '../components/ui/layout/Screen';

export function SignatureScreen() {
  return <Screen title="Signature" />;
}

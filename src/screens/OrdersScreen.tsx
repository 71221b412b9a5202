import { Screen } from '../components/ui/layout/Screen';

export function OrdersScreen() {
  return <Screen title="Orders" />;
}

import { Screen } from '../components/ui/layout/Screen';

export function OrderDetailScreen() {
  return <Screen title="OrderDetail" />;
}

import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOrders } from '../../store/selectors';

/** Keeps the last value while the screen is hidden, so that a save elsewhere recomputes nothing. */
export function useOrdersWhileFocused() {
  const isFocused = useIsFocused();
  return useAppSelector(selectOrders, (previous, next) => !isFocused || previous === next);
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens an order unless it is in front. A push keeps an open form. */
export function usePushOrder() {
  const navigation = useNavigation();

  return useCallback(
    (orderId: string): void => {
      const state = navigation.getState();
      const { name, params } = state?.routes[state.index] ?? {};
      const isInFront =
        name === 'OrderDetail' && !!params && 'orderId' in params && params.orderId === orderId;
      if (!isInFront) {
        navigation.dispatch(StackActions.push('OrderDetail', { orderId }));
      }
    },
    [navigation],
  );
}

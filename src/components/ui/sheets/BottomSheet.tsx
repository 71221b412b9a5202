import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { Portal } from 'react-native-paper';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface BottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/**
 * Children are mounted only while the sheet is visible. They keep the app's contexts and the
 * screen's navigation, but no context that the screen itself provides, such as `FormProvider`.
 */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...panelProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { SheetExitProvider } from './SheetExitProvider';

const OpenSheetIdsContext = createContext<string[]>([]);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

/** Returns the open sheets, with the topmost last. */
export function useOpenSheetIds(): string[] {
  return useContext(OpenSheetIdsContext);
}

/** Registers the calling sheet while it is mounted, and returns whether it is the topmost. */
export function useIsTopmostSheet(): boolean {
  const sheetId = useId();
  const openSheetIds = useOpenSheetIds();
  const setOpenSheetIds = useRequiredContext(SetOpenSheetIdsContext, 'SheetHost');

  useLayoutEffect(() => {
    setOpenSheetIds(ids => [...ids, sheetId]);
    return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);

  return openSheetIds[openSheetIds.length - 1] === sheetId;
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <SheetExitProvider>
          <Portal.Host>
            <View aria-hidden={openSheetIds.length > 0} collapsable={false} style={styles.content}>
              {children}
            </View>
          </Portal.Host>
        </SheetExitProvider>
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {},
);

/** Hosts the sheets above `children`, which TalkBack skips while one is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  // Android has no modal views for accessibility; iOS uses the sheet's own container.
  const isCovered = Platform.OS === 'android' && openSheetCount > 0;
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screen}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** Counts the calling sheet as open while it is mounted. */
export function useRegisterOpenSheet(): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

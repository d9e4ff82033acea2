import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useIsFocused, useNavigation } from 'expo-router';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayRegistryContext, type OverlayRegistry } from './overlayRegistry';
import { Toast } from './Toast';

/**
 * Draws sheets and the toast above one screen. They are ordinary views rather than native modals,
 * because iOS refuses to present a form, picker or share sheet while a modal is still closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [sheetCount, addSheetCount] = useSum();
  const [bottomBarHeight, addBottomBarHeight] = useSum();
  const registry = useMemo<OverlayRegistry>(
    () => ({ registerSheet: () => addSheetCount(1), registerBottomBar: addBottomBarHeight }),
    [addSheetCount, addBottomBarHeight],
  );
  const hasOpenSheet = sheetCount > 0;

  // On iOS, a swipe in the sheet would otherwise dismiss the screen behind it.
  useEffect(() => {
    if (!hasOpenSheet) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasOpenSheet]);

  return (
    <OverlayRegistryContext value={registry}>
      <PortalProvider shouldAddRootHost={false}>
        <View style={styles.fill}>
          <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
            {children}
          </View>
          <PortalHost name="root" />
          {isFocused && <Toast hasOpenSheet={hasOpenSheet} bottomBarHeight={bottomBarHeight} />}
        </View>
      </PortalProvider>
    </OverlayRegistryContext>
  );
}

/** Returns a sum, and a function that adds to it and returns the matching subtraction. */
function useSum(): [sum: number, addAmount: (amount: number) => () => void] {
  const [sum, setSum] = useState(0);
  const addAmount = useCallback((amount: number) => {
    setSum((currentSum) => currentSum + amount);
    return () => setSum((currentSum) => currentSum - amount);
  }, []);
  return [sum, addAmount];
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

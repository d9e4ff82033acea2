import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Toast } from './Toast';

/** Registers an open sheet and returns the function that unregisters it. */
const RegisterSheetContext = createContext<(() => () => void) | undefined>(undefined);
const IsFocusedContext = createContext(true);

interface OverlayProviderProps {
  /** Only the focused screen shows the toast. */
  isFocused?: boolean;
  children: ReactNode;
}

/**
 * Draws sheets and the toast above one screen. They are ordinary views rather than native modals,
 * because iOS refuses to present a form, picker or share sheet while a modal is still closing.
 */
export function OverlayProvider({
  isFocused = true,
  children,
}: OverlayProviderProps): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <IsFocusedContext value={isFocused}>
        <PortalProvider shouldAddRootHost={false}>
          <View style={styles.fill}>
            <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
              {children}
            </View>
            <PortalHost name="root" />
            {isFocused && <Toast edge={hasOpenSheet ? 'top' : 'bottom'} />}
          </View>
        </PortalProvider>
      </IsFocusedContext>
    </RegisterSheetContext>
  );
}

/** Hides the screen from assistive technology while the calling component is mounted. */
export function useSheetRegistration(): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
}

/** While the screen is focused, Android's Back calls `onBack`, if given, instead of navigating. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useContext(IsFocusedContext) && onBack !== undefined;
  // The newest subscription handles the press, so a new `onBack` must not subscribe again.
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

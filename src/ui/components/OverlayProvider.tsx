import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast } from './Toast';

/** Registers an open sheet and returns the function that unregisters it. */
const RegisterSheetContext = createContext<(() => () => void) | undefined>(undefined);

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
      <PortalProvider shouldAddRootHost={false}>
        <View style={styles.fill}>
          <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
            {children}
          </View>
          <PortalHost name="root" />
          {isFocused && <Toast edge={hasOpenSheet ? 'top' : 'bottom'} />}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

/** Hides the screen from assistive technology while the calling component is mounted. */
export function useSheetRegistration(): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

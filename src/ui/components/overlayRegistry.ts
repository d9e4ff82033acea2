import { createContext, useContext, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Each function returns the function that reverts it. */
export interface OverlayRegistry {
  registerSheet: () => () => void;
  registerBottomBar: (height: number) => () => void;
}

/** Undefined on the startup error screen, which renders outside the navigator. */
export const OverlayRegistryContext = createContext<OverlayRegistry | undefined>(undefined);

/** Makes the screen behind the calling component inert while the component is mounted. */
export function useSheetRegistration(): void {
  const registry = useContext(OverlayRegistryContext);
  useEffect(() => registry?.registerSheet(), [registry]);
}

/** Returns the `onLayout` of a bar, without its safe area, that the toast must not cover. */
export function useBottomBarRegistration(): (event: LayoutChangeEvent) => void {
  const registry = useContext(OverlayRegistryContext);
  const [height, setHeight] = useState(0);
  useEffect(() => registry?.registerBottomBar(height), [registry, height]);
  return (event) => setHeight(event.nativeEvent.layout.height);
}

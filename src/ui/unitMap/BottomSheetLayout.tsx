import BottomSheet, { useBottomSheet, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/core/layout/snapping';
import type { UnitSize } from '@/core/layoutRules';
import { unitMapText } from '@/i18n/map';
import { PressableOpacity, useHardwareBack } from '@/ui/components';
import { MAP_PADDING } from '@/ui/map/useMapViewport';
import { useMeasuredSize } from '@/ui/map/useMeasuredSize';
import { createThemedStyles, MIN_TOUCH_TARGET, radii } from '@/ui/theme';

const HANDLE_HEIGHT = 32;
const MIN_RESTING_PERCENT = 32;
const MAX_RESTING_PERCENT = 55;
/** The sheet counts as raised once it has travelled this share of the way up. */
const RAISED_INDEX = 0.02;

interface BottomSheetLayoutProps {
  unitSize: UnitSize;
  /** Gives the list its largest resting height, whatever the unit's proportions. */
  isListTall: boolean;
  map: ReactNode;
  list: ReactNode;
  /** Raises the sheet when it turns true, and lowers it when it turns false. */
  isListFocused: boolean;
}

/** The list rests on the height that the unit's proportions leave, and can cover the map. */
export function BottomSheetLayout({
  unitSize,
  isListTall,
  map,
  list,
  isListFocused,
}: BottomSheetLayoutProps): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useMeasuredSize();
  const floorHeight = ((width - 2 * MAP_PADDING) * unitSize.lengthFt) / unitSize.widthFt;
  const sparePercent = Math.floor(100 * (1 - (floorHeight + 2 * MAP_PADDING) / height));
  const restingPercent = isListTall
    ? MAX_RESTING_PERCENT
    : clamp(sparePercent, MIN_RESTING_PERCENT, MAX_RESTING_PERCENT);
  const restingHeight = (height * restingPercent) / 100;
  // Snap points in points would reach the sheet after its own measurement, and can misplace it.
  const snapPoints = useMemo(() => [`${restingPercent}%`, '100%'], [restingPercent]);

  return (
    <View testID="map-layout" onLayout={onLayout} style={styles.layout}>
      {height > 0 && (
        <>
          <View style={{ height: height - restingHeight }}>{map}</View>
          {/* Content panning is off, because it locks the list's scrolling in a resting sheet. */}
          <BottomSheet
            index={isListFocused ? 1 : 0}
            snapPoints={snapPoints}
            animateOnMount={false}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
          >
            <SheetContent
              restingHeight={restingHeight}
              raisedHeight={height}
              isLoweredByBack={!isListFocused}
            >
              {list}
            </SheetContent>
          </BottomSheet>
        </>
      )}
    </View>
  );
}

function useIsSheetRaised(): boolean {
  const { animatedIndex } = useBottomSheet();
  const [isRaised, setIsRaised] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() > RAISED_INDEX,
    (isNowRaised, wasRaised) => {
      if (isNowRaised !== (wasRaised ?? false)) scheduleOnRN(setIsRaised, isNowRaised);
    },
  );
  return isRaised;
}

interface SheetContentProps extends PropsWithChildren {
  restingHeight: number;
  raisedHeight: number;
  /** Whether Android's Back lowers the raised sheet. */
  isLoweredByBack: boolean;
}

/** Bounds the list to the visible part of the sheet, so every row can scroll into view. */
function SheetContent({
  restingHeight,
  raisedHeight,
  isLoweredByBack,
  children,
}: SheetContentProps): ReactElement {
  const { collapse } = useBottomSheet();
  const isRaised = useIsSheetRaised();
  useHardwareBack(isRaised && isLoweredByBack ? collapse : undefined);
  const sheetHeight = isRaised ? raisedHeight : restingHeight;
  return <View style={{ height: sheetHeight - HANDLE_HEIGHT }}>{children}</View>;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  const { collapse, expand } = useBottomSheet();
  const isRaised = useIsSheetRaised();
  return (
    <PressableOpacity
      aria-label={isRaised ? unitMapText.collapseList : unitMapText.expandList}
      hitSlop={{ top: MIN_TOUCH_TARGET - HANDLE_HEIGHT }}
      onPress={() => (isRaised ? collapse() : expand())}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </PressableOpacity>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, overflow: 'hidden' },
  background: {
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
}));

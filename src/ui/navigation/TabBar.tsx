import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { navigationText } from '@/i18n/navigation';
import {
  AppText,
  Icon,
  PressableOpacity,
  useBottomBarRegistration,
  type IconComponent,
} from '@/ui/components';
import { centeredColumnStyle, createThemedStyles, radii, spacing } from '@/ui/theme';

import { routes } from './routes';

/** Five labels share one row; iOS shows larger text in its large content viewer. */
const MAX_LABEL_FONT_SCALE = 1.2;
/** iOS has no trait for `tab` or `tablist`. VoiceOver announces the children of a `tabbar` as tabs. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const registerLayout = useBottomBarRegistration();

  function renderTab(routeName: string, label: string, icon: IconComponent): ReactElement {
    const route = state.routes.find(({ name }) => name === routeName);
    const isSelected = route === state.routes[state.index];

    function selectTab(): void {
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      navigation.navigate(routeName);
    }

    return <TabBarSlot label={label} icon={icon} isSelected={isSelected} onPress={selectTab} />;
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole={TAB_BAR_ROLE} onLayout={registerLayout} style={styles.slots}>
        {renderTab('index', navigationText.units, Warehouse)}
        {renderTab('search', navigationText.search, Search)}
        <TabBarSlot
          label={navigationText.add}
          icon={Plus}
          isFilled
          onPress={() => router.navigate(routes.newItem())}
        />
        {renderTab('scan', navigationText.scan, ScanLine)}
        {renderTab('unsorted', navigationText.unsorted, Inbox)}
      </View>
    </View>
  );
}

interface TabBarSlotProps {
  label: string;
  icon: IconComponent;
  isSelected?: boolean;
  isFilled?: boolean;
  onPress: () => void;
}

function TabBarSlot({
  label,
  icon,
  isSelected = false,
  isFilled = false,
  onPress,
}: TabBarSlotProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <PressableOpacity
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.slot}
    >
      {isSelected && <View style={styles.indicator} />}
      <View style={[styles.iconFrame, isFilled && styles.filledIconFrame]}>
        <Icon icon={icon} size={24} color={isFilled ? 'onPrimary' : color} />
      </View>
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  slots: { ...centeredColumnStyle, flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: spacing.xs },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 24,
    height: 3,
    backgroundColor: colors.primary,
  },
  iconFrame: { width: 56, height: 40, alignItems: 'center', justifyContent: 'center' },
  filledIconFrame: { borderRadius: radii.card, backgroundColor: colors.primary },
  label: { fontSize: 12 },
}));

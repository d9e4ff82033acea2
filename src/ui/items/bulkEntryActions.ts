import type { Href } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Zap from 'lucide-react-native/icons/zap';

import { itemText } from '@/i18n/items';
import type { MenuAction } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

/** Links to the screens that add many items to `parentId`. */
export function listBulkEntryActions(
  parentId: string,
  navigate: (href: Href) => void,
): MenuAction[] {
  return [
    {
      label: itemText.rapidCapture,
      description: itemText.rapidCaptureDescription,
      icon: Zap,
      onPress: () => navigate(routes.rapidCapture(parentId)),
    },
    {
      label: itemText.listEntry,
      description: itemText.listEntryDescription,
      icon: ListPlus,
      onPress: () => navigate(routes.listEntry(parentId)),
    },
  ];
}

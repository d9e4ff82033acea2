import type { Href } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';

import { containerText } from '@/i18n/containers';
import type { MenuAction } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

export function createBulkContainersAction(
  parentId: string,
  navigate: (href: Href) => void,
): MenuAction {
  return {
    label: containerText.addMany,
    description: containerText.addManyDescription,
    icon: Boxes,
    onPress: () => navigate(routes.bulkContainers(parentId)),
  };
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { RecordLocation } from '@/core/records';
import { unitMapText } from '@/i18n/map';
import { BottomBar, Button } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { useIsWideLayout } from '@/ui/theme';

import { createAddAreaAction } from './unitActions';

interface AddActionsBarProps {
  location: RecordLocation;
  /** Makes "Add area" the screen's primary action. */
  isMapEmpty: boolean;
}

/** Adds to `location`. A phone has no room for "Add area" here, and shows it below the list. */
export function AddActionsBar({ location, isMapEmpty }: AddActionsBarProps): ReactElement {
  const { unit, area, container } = location;
  const isWide = useIsWideLayout();
  return (
    <BottomBar>
      {isWide && (
        <Button variant={isMapEmpty ? 'primary' : 'secondary'} {...createAddAreaAction(unit.id)} />
      )}
      <Button
        variant="secondary"
        label={unitMapText.addContainer}
        onPress={() => router.navigate(routes.newContainer((area ?? unit).id))}
      />
      <Button
        variant={isMapEmpty ? 'secondary' : 'primary'}
        icon={isWide || isMapEmpty ? undefined : Plus}
        label={unitMapText.addItem}
        onPress={() => router.navigate(routes.newItem((container ?? area ?? unit).id))}
      />
    </BottomBar>
  );
}

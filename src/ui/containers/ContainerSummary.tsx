import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Container, RecordLocation } from '@/core/records';
import { locationText } from '@/i18n/records';
import { AppText, IconButton, RowGroup } from '@/ui/components';
import { QrCard } from '@/ui/labels/QrCard';
import { routes } from '@/ui/navigation/routes';
import { DirectionsText, LabelId, LocationLine, NotesRow } from '@/ui/records';
import { spacing } from '@/ui/theme';

interface ContainerSummaryProps {
  container: Container;
  /** The location of the container's parent. */
  location: RecordLocation;
}

export function ContainerSummary({ container, location }: ContainerSummaryProps): ReactElement {
  return (
    <>
      <View accessible role="heading" style={styles.heading}>
        <LabelId text={container.labelId} size="large" />
        {container.name !== '' && (
          <AppText variant="heading" style={styles.name}>
            {container.name}
          </AppText>
        )}
      </View>
      <View style={styles.location}>
        <View style={styles.locationText}>
          <LocationLine location={location} showsUnit />
          <DirectionsText location={{ ...location, container }} />
        </View>
        {location.area && (
          <IconButton
            variant="outlined"
            icon={MapIcon}
            label={locationText.showOnMap}
            onPress={() => router.navigate(routes.unit(location.unit.id, container.id))}
          />
        )}
      </View>
      <QrCard container={container} />
      {container.notes !== '' && (
        <RowGroup>
          <NotesRow notes={container.notes} />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  locationText: { flex: 1, gap: 2 },
});

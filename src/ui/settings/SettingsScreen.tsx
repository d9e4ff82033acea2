import Constants from 'expo-constants';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { LENGTH_UNITS } from '@/core/measurement';
import { usePreferences } from '@/hooks/usePreferences';
import { useSession } from '@/hooks/useSession';
import { settingsText } from '@/i18n/settings';
import { ListRow, RowGroup, Screen, SectionHeading, SegmentedControl } from '@/ui/components';
import { DeviceBackupSection } from '@/ui/deviceBackups/DeviceBackupSection';
import { showError } from '@/ui/feedback';
import { HistorySection } from '@/ui/history/HistorySection';
import { routes } from '@/ui/navigation/routes';

import { AccountActions } from './AccountActions';
import { AccountSection } from './AccountSection';

const LENGTH_UNIT_OPTIONS = LENGTH_UNITS.map((value) => ({ value, label: settingsText[value] }));

export function SettingsScreen(): ReactElement {
  const { account } = useSession();
  return (
    <Screen title={settingsText.title}>
      <AccountSection />
      <MeasurementSection />
      <DataSection />
      <HistorySection />
      {account && <DeviceBackupSection />}
      <AboutSection />
      {account && <AccountActions email={account.email} />}
    </Screen>
  );
}

function MeasurementSection(): ReactElement {
  const { lengthUnit, savePreferences } = usePreferences();
  return (
    <>
      <SectionHeading title={settingsText.measurementsHeading} />
      <SegmentedControl
        label={settingsText.measurementsHeading}
        options={LENGTH_UNIT_OPTIONS}
        value={lengthUnit}
        onChange={(value) => savePreferences({ lengthUnit: value }).catch(showError)}
      />
    </>
  );
}

function DataSection(): ReactElement {
  return (
    <>
      <SectionHeading title={settingsText.dataHeading} />
      <RowGroup>
        <ListRow
          hasChevron
          icon={Download}
          title={settingsText.import}
          subtitle={settingsText.importDescription}
          onPress={() => router.navigate(routes.import())}
        />
        <ListRow
          hasChevron
          icon={Upload}
          title={settingsText.export}
          subtitle={settingsText.exportDescription}
          onPress={() => router.navigate(routes.export())}
        />
      </RowGroup>
    </>
  );
}

function AboutSection(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <>
      <SectionHeading title={settingsText.aboutHeading} />
      <RowGroup>
        <ListRow
          icon={Info}
          title={settingsText.appName}
          trailing={version && settingsText.describeVersion(version)}
        />
        <ListRow
          icon={ShieldCheck}
          title={settingsText.privacy}
          subtitle={settingsText.privacyDescription}
        />
      </RowGroup>
    </>
  );
}

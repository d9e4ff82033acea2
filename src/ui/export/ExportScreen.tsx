import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import type { FileFormat } from '@/core/fileNames';
import { isPaidPlan } from '@/core/plans';
import type { Unit } from '@/core/records';
import { sumTotals } from '@/core/totals';
import { useInventory } from '@/hooks/useInventory';
import { usePlan } from '@/hooks/usePlan';
import { exportText } from '@/i18n/export';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  RadioRow,
  RowGroup,
  Screen,
  SectionHeading,
} from '@/ui/components';
import { TaskBar } from '@/ui/components/TaskBar';
import { RowTitle } from '@/ui/import/RowTitle';
import { routes } from '@/ui/navigation/routes';
import { useEditableUnits } from '@/ui/records';

import { PaidPlanBanner } from './PaidPlanBanner';
import { useExport } from './useExport';

interface ExportScreenProps {
  initialUnitId?: string;
}

export function ExportScreen({ initialUnitId }: ExportScreenProps): ReactElement {
  const units = useEditableUnits();
  const initialUnit = useInventory()
    .listUnits()
    .find((unit) => unit.id === initialUnitId);

  if (initialUnit && !units.includes(initialUnit)) {
    return (
      <Screen title={exportText.title}>
        <EmptyState
          icon={Eye}
          title={exportText.viewOnlyTitle}
          message={exportText.viewOnlyMessage}
        />
      </Screen>
    );
  }
  if (units.length === 0) {
    return (
      <Screen title={exportText.title}>
        <EmptyState
          icon={Share}
          title={exportText.emptyTitle}
          message={exportText.emptyMessage}
          action={{
            label: exportText.createUnit,
            onPress: () => router.navigate(routes.newUnit()),
          }}
        />
      </Screen>
    );
  }
  return <ExportForm units={units} initialUnitId={initialUnitId} />;
}

function ExportForm({
  units,
  initialUnitId,
}: ExportScreenProps & { units: readonly Unit[] }): ReactElement {
  const inventory = useInventory();
  const plan = usePlan();
  const task = useExport();
  const [unitId, setUnitId] = useState(initialUnitId);
  const [format, setFormat] = useState<FileFormat>('csv');
  const selectedUnit = units.find((unit) => unit.id === unitId);
  const describeContents = exportText.describeContents[format];
  const needsPaidPlan = format === 'zip' && !isPaidPlan(plan);

  const footer = (
    <TaskBar task={task} progressLabel={exportText.exporting}>
      <Button
        icon={Share}
        label={exportText.export[format]}
        isDisabled={needsPaidPlan}
        onPress={() => task.run(format, selectedUnit)}
      />
    </TaskBar>
  );

  return (
    <Screen title={exportText.title} footer={footer}>
      {task.errorMessage !== undefined && (
        <Banner tone="danger" title={exportText.failedTitle} message={task.errorMessage} />
      )}

      <SectionHeading title={exportText.format} />
      <RowGroup role="radiogroup" aria-label={exportText.format}>
        <RadioRow
          title={exportText.csvTitle}
          subtitle={exportText.csvDescription}
          isSelected={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
        <RadioRow
          title={exportText.zipTitle}
          subtitle={exportText.zipDescription}
          isSelected={format === 'zip'}
          onPress={() => setFormat('zip')}
        />
      </RowGroup>
      {needsPaidPlan && <PaidPlanBanner />}

      <SectionHeading title={exportText.units} />
      <RowGroup role="radiogroup" aria-label={exportText.units}>
        <RadioRow
          title={exportText.allUnits}
          subtitle={describeContents(sumTotals(units.map(({ id }) => inventory.getTotals(id))))}
          isSelected={selectedUnit === undefined}
          onPress={() => setUnitId(undefined)}
        />
        {units.map((unit) => (
          <RadioRow
            key={unit.id}
            title={<RowTitle text={unit.name} />}
            subtitle={describeContents(inventory.getTotals(unit.id))}
            isSelected={unit === selectedUnit}
            onPress={() => setUnitId(unit.id)}
          />
        ))}
      </RowGroup>
      {inventory.listUnits().length > units.length && (
        <AppText variant="secondary">{exportText.viewOnlyUnits}</AppText>
      )}
    </Screen>
  );
}

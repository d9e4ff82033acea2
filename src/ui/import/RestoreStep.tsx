import { useState, type ReactElement } from 'react';

import type { OpenedBackup } from '@/core/backup/archive';
import type { InventoryRecord } from '@/core/records';
import { sumTotals } from '@/core/totals';
import { usePlan } from '@/hooks/usePlan';
import { usePhotoStore } from '@/hooks/usePhotoStore';
import { useRepositories } from '@/hooks/useRepositories';
import { describeBackupContents } from '@/i18n/export';
import { restoreText } from '@/i18n/import';
import { restoreUnits } from '@/services/backup/backupRestore';
import {
  AppText,
  Banner,
  Button,
  CheckboxRow,
  RowGroup,
  Screen,
  SectionHeading,
} from '@/ui/components';
import { TaskBar } from '@/ui/components/TaskBar';

import { LimitBanner } from './LimitBanner';
import { RowTitle } from './RowTitle';
import { useSaveTask } from './useSaveTask';

interface RestoreStepProps {
  backup: OpenedBackup;
  onSaved: (records: InventoryRecord[]) => void;
  onBack: () => void;
}

export function RestoreStep({ backup, onSaved, onBack }: RestoreStepProps): ReactElement {
  const { access, copies } = useRepositories();
  const photoStore = usePhotoStore();
  // A purchase made from the limit's link must clear the limit.
  usePlan();
  const { listUnits, getTotals } = backup.inventory;
  const [unitIds, setUnitIds] = useState(() => listUnits().map((unit) => unit.id));
  const limitProblem = access.findLimitProblem({
    ...sumTotals(unitIds.map(getTotals)),
    unitCount: unitIds.length,
  });

  const task = useSaveTask(
    (reportProgress) => restoreUnits({ copies, photoStore }, { backup, unitIds }, reportProgress),
    onSaved,
  );

  function setUnitSelected(unitId: string, isSelected: boolean): void {
    const otherIds = unitIds.filter((id) => id !== unitId);
    setUnitIds(isSelected ? [...otherIds, unitId] : otherIds);
  }

  const footer = (
    <TaskBar task={task} progressLabel={restoreText.restoring}>
      <Button
        label={restoreText.restore(unitIds.length)}
        isDisabled={unitIds.length === 0 || limitProblem !== undefined}
        onPress={task.run}
      />
    </TaskBar>
  );

  return (
    <Screen title={restoreText.title} onBack={onBack} footer={footer}>
      <AppText variant="secondary">{restoreText.describeBackup(backup.createdAt)}</AppText>
      {limitProblem && <LimitBanner problem={limitProblem} advice={restoreText.limitAdvice} />}
      {backup.omittedPhotoCount > 0 && (
        <Banner tone="warning" message={restoreText.omittedPhotos(backup.omittedPhotoCount)} />
      )}

      <SectionHeading title={restoreText.units} />
      <RowGroup>
        {listUnits().map((unit) => (
          <CheckboxRow
            key={unit.id}
            title={<RowTitle text={unit.name} />}
            subtitle={describeBackupContents(getTotals(unit.id))}
            isChecked={unitIds.includes(unit.id)}
            isDisabled={task.isRunning}
            onChange={(isSelected) => setUnitSelected(unit.id, isSelected)}
          />
        ))}
      </RowGroup>
      <Banner message={restoreText.copyNotice} />
    </Screen>
  );
}

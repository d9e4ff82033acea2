import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { checkLabelId } from '@/core/fieldRules';
import { findContainersByLabelId } from '@/core/labelIds';
import type { Container } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { scanText } from '@/i18n/scan';
import { describeFieldProblem } from '@/i18n/validation';
import { AppText, Button, RowGroup, SectionHeading, Sheet, TextField } from '@/ui/components';
import { RecordRow } from '@/ui/records';

interface LabelIdFormProps {
  onSelect: (container: Container) => void;
}

interface LabelIdSheetProps extends LabelIdFormProps {
  isVisible: boolean;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function LabelIdSheet({ isVisible, onClose, onSelect }: LabelIdSheetProps): ReactElement {
  function selectContainer(container: Container): void {
    onClose();
    onSelect(container);
  }

  return (
    <Sheet isVisible={isVisible} title={scanText.typeTitle} onClose={onClose}>
      <LabelIdForm onSelect={selectContainer} />
    </Sheet>
  );
}

function LabelIdForm({ onSelect }: LabelIdFormProps): ReactElement {
  const inventory = useInventory();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { labelId: '' } });
  const [matches, setMatches] = useState<Container[]>([]);

  const findContainer = handleSubmit(({ labelId }) => {
    const containers = findContainersByLabelId(inventory, labelId);
    const [firstContainer] = containers;
    setMatches(containers);
    if (!firstContainer) setError('labelId', { message: scanText.unknownLabelId });
    else if (containers.length === 1) onSelect(firstContainer);
  });

  return (
    <>
      <TextField
        control={control}
        name="labelId"
        rules={{ validate: (labelId) => describeFieldProblem(checkLabelId(labelId)) }}
        label={scanText.labelId}
        hint={scanText.labelIdHint}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => findContainer()}
      />
      {matches.length > 1 && (
        <>
          <SectionHeading title={scanText.duplicateLabelId(matches.length)} />
          <RowGroup>
            {matches.map((container) => (
              <RecordRow
                key={container.id}
                record={container}
                detail="location"
                onPress={() => onSelect(container)}
              >
                <AppText variant="caption" numberOfLines={1}>
                  {inventory.getLocation(container.id)?.unit.name}
                </AppText>
              </RecordRow>
            ))}
          </RowGroup>
        </>
      )}
      <Button label={scanText.findContainer} onPress={findContainer} />
    </>
  );
}

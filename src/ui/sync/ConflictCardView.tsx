import type { ReactElement, ReactNode } from 'react';

import type { EditableField } from '@/core/differences';
import { FIELD_NAMES } from '@/i18n/changes';
import { formatDateTime } from '@/i18n/dates';
import { describeRecords } from '@/i18n/records';
import { conflictText } from '@/i18n/sync';
import type { ConflictCard, ConflictSide, DeletedRemotelyCard } from '@/services/sync';
import { ComparedText } from '@/ui/changes/ComparedText';
import { getRecordTitle, RecordSummaryRow } from '@/ui/changes/RecordSummaryRow';
import { useFieldFormatter, type FieldFormatter } from '@/ui/changes/useFieldFormatter';
import { AppText, RadioRow, RowGroup } from '@/ui/components';

type CardContent = Record<ConflictSide, ReactNode> & { subject: string };

function describeLocalChanges({ record, changedRecords }: DeletedRemotelyCard): string {
  const contents = changedRecords.filter(({ id, type }) => id !== record.id && type !== 'photo');
  return contents.length > 0
    ? conflictText.keepWithChangedContents(describeRecords(contents))
    : conflictText.keepWithLocalChanges;
}

/** Only a delete has a known time: the server stamps records, not their fields. */
function getRemoteCaption(card: ConflictCard): string {
  return card.kind === 'deleted_remotely' && card.deletedAt
    ? `${conflictText.anotherDevice} · ${formatDateTime(card.deletedAt)}`
    : conflictText.anotherDevice;
}

function getCardContent(card: ConflictCard, formatField: FieldFormatter): CardContent {
  switch (card.kind) {
    case 'field': {
      const field = card.field as EditableField;
      const localText = formatField(field, card.localValue);
      const remoteText = formatField(field, card.remoteValue);
      return {
        subject: FIELD_NAMES[field],
        local: <ComparedText text={localText} otherText={remoteText} />,
        remote: <ComparedText text={remoteText} otherText={localText} />,
      };
    }
    case 'deleted_locally':
      return {
        subject: conflictText.deletedLocally,
        local: <AppText>{conflictText.describeDeletion(card.contentCounts)}</AppText>,
        remote: <AppText>{conflictText.keepWithRemoteChanges}</AppText>,
      };
    case 'deleted_remotely':
      return {
        subject: conflictText.deletedRemotely,
        local: <AppText>{describeLocalChanges(card)}</AppText>,
        remote: <AppText>{conflictText.describeDeletion(card.contentCounts)}</AppText>,
      };
  }
}

export function canChooseSide(card: ConflictCard, side: ConflictSide): boolean {
  return side === 'remote' || card.kind !== 'deleted_remotely' || card.canKeep;
}

interface ConflictCardViewProps {
  card: ConflictCard;
  chosenSide: ConflictSide | undefined;
  onChoose: (side: ConflictSide) => void;
}

export function ConflictCardView({
  card,
  chosenSide,
  onChoose,
}: ConflictCardViewProps): ReactElement {
  const content = getCardContent(card, useFieldFormatter(card.record.type));
  const canChooseLocal = canChooseSide(card, 'local');
  return (
    <RowGroup role="radiogroup" aria-label={`${getRecordTitle(card.record)}: ${content.subject}`}>
      <RecordSummaryRow record={card.record} subtitle={content.subject} />
      <RadioRow
        caption={conflictText.thisPhone}
        title={content.local}
        subtitle={canChooseLocal ? undefined : conflictText.ownerOnly}
        isDisabled={!canChooseLocal}
        isSelected={chosenSide === 'local'}
        onPress={() => onChoose('local')}
      />
      <RadioRow
        caption={getRemoteCaption(card)}
        title={content.remote}
        isSelected={chosenSide === 'remote'}
        onPress={() => onChoose('remote')}
      />
    </RowGroup>
  );
}

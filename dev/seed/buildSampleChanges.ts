import { randomBytes, randomUUID } from 'node:crypto';

import type { RecordOfType, RecordType } from '@/core/records';
import type { components } from '@/services/api/schema.gen';

import {
  SAMPLE_AREAS,
  SAMPLE_UNIT,
  SAMPLE_UNSORTED_CONTENTS,
  type SampleContainer,
  type SampleContents,
  type SampleItem,
} from './sampleInventory';

type Change = components['schemas']['Change'];

/** Returns the changes that create a copy of the sample unit, parents first. */
export function buildSampleChanges(): Change[] {
  const unit = buildCreation('unit', SAMPLE_UNIT);
  return [
    unit,
    ...SAMPLE_AREAS.flatMap(({ containers, items, ...fields }) => {
      const area = buildCreation('area', { ...fields, parentId: unit.recordId });
      return [area, ...buildContents(area.recordId, { containers, items })];
    }),
    ...buildContents(unit.recordId, SAMPLE_UNSORTED_CONTENTS),
  ];
}

function buildContents(parentId: string, { containers, items }: SampleContents): Change[] {
  return [
    ...containers.flatMap((container) => buildContainer(parentId, container)),
    ...items.map((item) => buildItem(parentId, item, [])),
  ];
}

function buildContainer(parentId: string, sample: SampleContainer): Change[] {
  const container = buildCreation('container', {
    parentId,
    labelId: sample.labelId,
    name: sample.name,
    notes: '',
    stackPosition: sample.stackPosition ?? null,
    qrEnabled: true,
    qrToken: randomBytes(16).toString('hex'),
  });
  return [
    container,
    ...sample.items.map((item) => buildItem(container.recordId, item, sample.tags)),
  ];
}

function buildItem(parentId: string, sample: SampleItem, tags: string[]): Change {
  const [name, quantity = 1, valueDollars, notes = ''] = sample;
  const valueCents = valueDollars === undefined ? null : valueDollars * 100;
  return buildCreation('item', { parentId, name, quantity, notes, tags, valueCents });
}

function buildCreation<Type extends RecordType>(
  recordType: Type,
  values: Omit<RecordOfType<Type>, 'type' | 'id' | 'createdAt' | 'deleted'>,
): Change {
  const allValues = { ...values, createdAt: new Date().toISOString(), deleted: false };
  const fields = Object.fromEntries(
    Object.entries(allValues).map(([field, newValue]) => [field, { newValue }]),
  );
  return { recordType, recordId: randomUUID(), baseUpdatedAt: null, fields };
}

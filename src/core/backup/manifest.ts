import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { checkRecord } from '../fieldRules';
import { hasMinimumArea, isInsideUnit } from '../layoutRules';
import { LIMITS } from '../limits';
import { forEachChunk, type ReportProgress } from '../progress';
import {
  DOOR_SIDES,
  PARENT_TYPES,
  STACK_POSITIONS,
  type InventoryRecord,
  type RecordType,
} from '../records';
import { BackupError } from './backupError';

const BACKUP_FORMAT = 'stowmap-backup';
const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
/** Bounds the memory that parsing takes. 100,000 items with short notes take about 25 MB. */
export const MAX_MANIFEST_BYTES = 100_000_000;

export interface BackupManifest {
  createdAt: string;
  /** Each parent precedes its children. */
  records: InventoryRecord[];
  /** The CRC-32 of each photo file, by the id of its record. */
  photoChecksums: Record<string, number>;
  /** Photos that were unavailable and that the user chose to leave out. */
  omittedPhotoCount: number;
}

const LARGEST_UNIT = { widthFt: LIMITS.maxUnitSideFt, lengthFt: LIMITS.maxUnitSideFt };

const timestamp = z.iso.datetime({ precision: 3 });
const baseFields = { id: z.guid(), createdAt: timestamp, deleted: z.literal(false) };
const childFields = { ...baseFields, parentId: z.string() };

/** Checks the shape. `checkRecord` checks lengths and ranges. */
const recordSchema: z.ZodType<InventoryRecord> = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('unit'),
    ...baseFields,
    name: z.string(),
    widthFt: z.number(),
    lengthFt: z.number(),
    gridFt: z.number(),
    doorSide: z.enum(DOOR_SIDES),
  }),
  z.object({
    type: z.literal('area'),
    ...childFields,
    name: z.string(),
    // A merge can leave an area outside its own unit, and a backup keeps that state.
    bounds: z
      .object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() })
      .refine((bounds) => hasMinimumArea(bounds) && isInsideUnit(bounds, LARGEST_UNIT)),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
  }),
  z.object({
    type: z.literal('container'),
    ...childFields,
    labelId: z.string(),
    name: z.string(),
    notes: z.string(),
    stackPosition: z.enum(STACK_POSITIONS).nullable(),
    qrEnabled: z.boolean(),
    qrToken: z.string(),
  }),
  z.object({
    type: z.literal('item'),
    ...childFields,
    name: z.string(),
    quantity: z.number(),
    notes: z.string(),
    tags: z.array(z.string()),
    valueCents: z.number().nullable(),
  }),
  z.object({ type: z.literal('photo'), ...childFields, bytes: z.number() }),
]);

/** The part that every version shares. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const bodySchema = z.object({
  createdAt: timestamp,
  records: z.custom<unknown[]>((value) => Array.isArray(value) && value.length > 0),
  photoChecksums: z.record(z.string(), z.uint32()),
  omittedPhotoCount: z.int().nonnegative(),
});

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export function serializeManifest(manifest: BackupManifest): Uint8Array {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION };
  return utf8fromStringLoose(JSON.stringify({ ...header, ...manifest }));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(utf8toString(bytes));
  } catch (cause) {
    throw new BackupError('invalid_manifest', `${MANIFEST_PATH} is not UTF-8 JSON`, { cause });
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError('invalid_manifest', z.prettifyError(result.error));
  return result.data;
}

function assertValidRecord(record: InventoryRecord, earlierTypes: Map<string, RecordType>): void {
  const problemCode = earlierTypes.has(record.id) ? 'duplicate_id' : checkRecord(record)?.code;
  if (problemCode) throw new BackupError('invalid_manifest', `Record ${record.id}: ${problemCode}`);
  if (record.type === 'unit') return;

  const parentType = earlierTypes.get(record.parentId);
  if (!parentType || !PARENT_TYPES[record.type].includes(parentType)) {
    throw new BackupError(
      'dangling_reference',
      `parentId ${record.parentId} of ${record.type} ${record.id} names no earlier valid parent`,
    );
  }
}

/** Throws `BackupError` unless every record is valid and belongs to a unit of the manifest. */
export async function parseManifest(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<BackupManifest> {
  const json = parseJson(bytes);
  const { version } = parseValue(headerSchema, json);
  if (version > BACKUP_VERSION) {
    throw new BackupError('newer_version', `version is ${version}, expected ${BACKUP_VERSION}`);
  }

  const body = parseValue(bodySchema, json);
  const records: InventoryRecord[] = [];
  const typesById = new Map<string, RecordType>();
  await forEachChunk(body.records, reportProgress, (chunk) => {
    for (const value of chunk) {
      const record = parseValue(recordSchema, value);
      assertValidRecord(record, typesById);
      typesById.set(record.id, record.type);
      records.push(record);
    }
  });
  return { ...body, records };
}

/** Input limits. Text lengths count Unicode code points, as the server does. */
export const LIMITS = {
  nameLength: 200,
  labelIdLength: 100,
  notesLength: 10_000,
  tagCount: 50,
  tagLength: 100,
  quantity: 1_000_000,
  valueCents: 1_000_000_000,
  minUnitSideFt: 1,
  maxUnitSideFt: 200,
  minGridFt: 0.5,
  maxGridFt: 10,
  minAreaSquareFt: 1,
  areasPerUnit: 500,
  itemsPerAccount: 100_000,
  csvBytes: 50_000_000,
  csvRowCount: 100_000,
  zipBytes: 1_250_000_000,
  photoBytes: 10_000_000,
  photoLongEdgePx: 2048,
} as const;

/** Absorbs floating-point error when lengths and floor areas in feet are compared. */
export const GEOMETRY_TOLERANCE = 1e-6;

import { foldText } from '../textFolding';

export const IMPORT_FIELDS = [
  'name',
  'quantity',
  'unit',
  'area',
  'container',
  'location',
  'tags',
  'notes',
  'value',
] as const;

/** `location` holds an area, or a path whose last segment is the container. */
export type ImportField = (typeof IMPORT_FIELDS)[number];

const ITEM = '(?:item|product|asset|entry|article|object|thing|part|tool|equipment)s?';
const CONTAINER = '(?:(?:storage|moving) )?(?:box|container|bin|tote|carton|crate|tub)';
const QUANTITY = '(?:quantity|quantities|qty|qnty|count)';
const PRICE = '(?:value|price|cost|worth|valuation)';

function compilePatterns(...sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(`^(?:${source.replaceAll(' ', '')})$`));
}

/**
 * The kinds of header that name each field, strongest first. A pattern matches a whole normalized
 * header, so "Minimum Quantity" is not a quantity and "Item Number" is not a name.
 */
export const HEADER_PATTERNS: Record<ImportField, RegExp[]> = {
  name: compilePatterns(
    `(?:${ITEM}|accessory|component|consumable) (?:name|title)|name of (?:the )?${ITEM}`,
    'names?|nom|nombre|nome|naam|bezeichnung',
    `${ITEM}|title|what|artikel|gegenstand|objet|articulo`,
    `(?:${CONTAINER} )?contents?|${ITEM} (?:name )?(?:or |and )?desc(?:ription)?|description of ${ITEM}`,
    'desc(?:ription)?',
    '(?:asset )?model(?: name)?',
  ),
  quantity: compilePatterns(
    `(?:${ITEM} )?${QUANTITY}|anzahl|menge|quantite|cantidad|quantidade|quantita|aantal`,
    `(?:total|current|stock|on hand) ${QUANTITY}|${QUANTITY} (?:on hand|in stock|owned|total)`,
    `(?:number|no) of (?:${ITEM}|pieces|units)|how many|available ${QUANTITY}|${QUANTITY} available`,
  ),
  unit: compilePatterns(
    'storage (?:unit|space)(?: name| number| no)?|unit (?:name|number|no)',
    'unit',
  ),
  area: compilePatterns(
    '(?:storage )?area(?: name)?',
    '(?:room|zone|section)(?: name)?|room (?:or )?(?:area|location)|(?:area|location) (?:or )?room',
    'destination(?: room)?|raum|zimmer|bereich|habitacion',
  ),
  container: compilePatterns(
    `${CONTAINER} (?:label|id|number|no|nr|num|code)(?: id)?|label id`,
    `${CONTAINER}(?: name| (?:or )?${CONTAINER})?|karton|kiste|boite|caja`,
    'kit',
  ),
  location: compilePatterns(
    `(?:(?:storage|current|${ITEM}) )?location(?: name| path)?|where(?: is it| stored| kept)?`,
    '(?:primary |main )?folder|sub folder(?: level)?\\d*',
    'stored (?:in|at)|storage|place|default location|(?:stand|lager)?ort|emplacement|ubicacion',
    'shelf|rack',
  ),
  tags: compilePatterns(
    `tags?|labels|keywords?|(?:item|product) tags|(?:${ITEM} |sub )?(?:category|categories)(?: name)?|[ck]ategori[ea]`,
  ),
  notes: compilePatterns(
    `(?:${ITEM} |additional )?(?:notes?|comments?|remarks?|details|desc(?:ription)?|memo)|notiz(?:en)?|beschreibung|bemerkung(?:en)?|notas`,
  ),
  value: compilePatterns(
    `unit ${PRICE}|${PRICE} (?:each|per (?:${ITEM}|piece|unit))`,
    `(?:estimated|est|approx|current|replacement|insured) ${PRICE}`,
    // Sortly's "Price" is per piece and its "Value" is the row's total.
    `(?:purchase |${ITEM} )?price|preis|prix|precio`,
    `(?:purchase |original |${ITEM} )?${PRICE}|wert|valeur|valor`,
  ),
};

/**
 * Drops case, accents, spacing, punctuation, Homebox's prefix and remarks such as "(USD)". It keeps
 * delimiters, so that a line split by the wrong delimiter matches nothing.
 */
export function normalizeHeader(header: string): string {
  return foldText(header.trim())
    .replace(/^hb\.|\([^()]*\)/g, '')
    .replaceAll('#', 'number')
    .replace(/[^a-z0-9,;|\t]/g, '');
}

/** Returns the field that `header` names when it is read without the other columns. */
export function recognizeHeader(header: string): ImportField | undefined {
  const key = normalizeHeader(header);
  return IMPORT_FIELDS.find((field) => HEADER_PATTERNS[field].some((pattern) => pattern.test(key)));
}

import { foldText } from '../textFolding';
import { HEADER_TRANSLATIONS, type HeaderTranslation } from './headerTranslations';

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

const DELIMITER = /[,;|\t]/;
/** Text in parentheses, unless it changes the meaning as in "Quantity (min)" or "Price (total)". */
const REMARK = /\((?!(?:min|minimum|max|maximum|total|sold|ordered|needed|reorder)\.?\))[^()]*\)/g;

const ITEM = '(?:item|product|asset|entry|article|object|thing|part|tool|equipment)s?';
const CONTAINER = '(?:(?:storage|moving) )?(?:box|container|bin|tote|carton|crate|tub)';
const QUANTITY = '(?:quantity|quantities|quant|qty|qnty|count)';
const PRICE = '(?:value|price|cost|worth|valuation)';
const CURRENCY = '(?:(?:in )?(?:usd|eur|euros?|gbp|cad|aud|chf))?';

/**
 * Drops case, accents, spacing, punctuation, Homebox's prefix and remarks such as "(USD)". It keeps
 * delimiters, so that a line split by the wrong delimiter matches nothing.
 */
export function normalizeHeader(header: string): string {
  return foldText(header.trim())
    .replace(/^hb\./, '')
    .replace(REMARK, '')
    .replaceAll('#', 'number')
    .replace(/[^a-zа-я0-9,;|\t]/g, '');
}

/** Returns the pattern source that matches `meaning` in each language other than English. */
function joinTranslations(meaning: keyof HeaderTranslation): string {
  const headerLists = Object.values(HEADER_TRANSLATIONS).map((translation) => translation[meaning]);
  return normalizeHeader(headerLists.join(',')).replaceAll(',', '|');
}

function compilePattern(source: string): RegExp {
  return new RegExp(`^(?:${source.replaceAll(' ', '')})$`);
}

function compilePatterns(...sources: string[]): RegExp[] {
  return sources.map(compilePattern);
}

/**
 * The kinds of header that name each field, strongest first. A pattern matches a whole normalized
 * header, so "Minimum Quantity" is not a quantity and "Item Number" is not a name.
 */
export const HEADER_PATTERNS: Record<ImportField, RegExp[]> = {
  name: compilePatterns(
    `(?:${ITEM}|accessory|component|consumable) (?:name|title)|name of (?:the )?${ITEM}`,
    `names?|${joinTranslations('name')}`,
    `${ITEM}|title|what|${joinTranslations('item')}`,
    `(?:${CONTAINER} )?contents?|${ITEM} (?:name )?(?:or |and )?desc(?:ription)?|description of ${ITEM}`,
    `desc(?:ription)?|${joinTranslations('description')}`,
    '(?:asset )?model(?: name)?',
  ),
  quantity: compilePatterns(
    `(?:${ITEM} )?${QUANTITY}|${joinTranslations('quantity')}`,
    `(?:total|current|(?:in )?stock|inventory|on hand) ${QUANTITY}`,
    `(?:${QUANTITY}|units) (?:on hand|in stock|in ${CONTAINER}|owned|stored|packed|total)`,
    `(?:number|no) of (?:${ITEM}|pieces|units)|how many|available ${QUANTITY}|${QUANTITY} available`,
  ),
  unit: compilePatterns(
    'storage (?:unit|space)(?: name| number| no)?|unit (?:name|number|no)',
    'unit',
  ),
  area: compilePatterns(
    '(?:storage )?area(?: name)?',
    '(?:room|zone|section)(?: name)?|room (?:or )?(?:area|location)|(?:area|location) (?:or )?room',
    `destination(?: room)?|${joinTranslations('room')}`,
  ),
  container: compilePatterns(
    `${CONTAINER} (?:label|id|number|no|nr|num|code)(?: id)?|label id`,
    `${CONTAINER}(?: name| (?:or )?${CONTAINER})?|${joinTranslations('container')}`,
    'kit',
  ),
  location: compilePatterns(
    `(?:(?:storage|current|physical|shelf|${CONTAINER}|${ITEM}) )?location(?: name| path)?|where(?: is it| stored| kept)?`,
    '(?:primary |main )?folder|sub folder(?: level)?\\d*',
    `stored (?:in|at)|storage|place|default location|${joinTranslations('location')}`,
    `shelf|rack|${joinTranslations('shelf')}`,
  ),
  tags: compilePatterns(
    `tags?|labels|keywords?|(?:item|product) tags|(?:${ITEM} |sub )?(?:category|categories)(?: name)?|${joinTranslations('category')}`,
  ),
  notes: compilePatterns(
    `(?:${ITEM} |additional )?(?:notes?|comments?|remarks?|details|desc(?:ription)?|memo)|${joinTranslations('notes')}|${joinTranslations('description')}`,
  ),
  value: compilePatterns(
    `unit ${PRICE}|${PRICE} (?:each|per (?:${ITEM}|piece|unit))|${joinTranslations('unitPrice')}`,
    `(?:estimated|est|approx|current|replacement|insured) ${PRICE} ${CURRENCY}`,
    // Sortly's "Price" is per piece and its "Value" is the row's total.
    `(?:(?:purchase |${ITEM} )?price|${joinTranslations('price')}) ${CURRENCY}`,
    `(?:(?:purchase |original |${ITEM} )?${PRICE}|${joinTranslations('value')}) ${CURRENCY}`,
  ),
};

/** Normalized headers that name the quantity only above whole numbers. */
export const POSSIBLE_QUANTITY_PATTERN = compilePattern(
  `amount|amt|pieces|pcs|units|(?:in |current )?stock(?: level| on hand)?|on hand|inventory|copies|${joinTranslations('stock')}`,
);

/** Returns the field that `header` names when it is read without the other columns. */
export function recognizeHeader(header: string): ImportField | undefined {
  const key = normalizeHeader(header);
  if (DELIMITER.test(key)) return undefined;
  return IMPORT_FIELDS.find((field) => HEADER_PATTERNS[field].some((pattern) => pattern.test(key)));
}

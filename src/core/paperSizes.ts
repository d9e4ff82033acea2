/** In whole points of 1/72 inch, because Android's PDF renderer takes integers. */
export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

export const PAPER_SIZES = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
} satisfies Record<string, PaperSize>;

export type PaperName = keyof typeof PAPER_SIZES;

export const POINTS_PER_INCH = 72;
export const POINTS_PER_MM = POINTS_PER_INCH / 25.4;

/** ISO 3166 codes of the regions whose paper size is Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionalPaperName(regionCode: string | null): PaperName {
  return regionCode === null || LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

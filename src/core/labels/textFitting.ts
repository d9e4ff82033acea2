interface FittedText {
  fontSize: number;
  lines: string[];
}

interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
  /** Above this font size, the text shrinks rather than break inside a word. */
  wordBreakFontSize: number;
}

export interface TextLine {
  text: string;
  baselineY: number;
  fontSize: number;
}

const LINE_HEIGHT_EM = 1.2;
const BASELINE_OFFSET_EM = 0.95;
const FONT_SIZE_STEP_RATIO = 0.95;

/** A code point with its combining marks and zero-width-joined successors. */
const GRAPHEMES = /.(?:\p{M}|\u200d.)*/gu;

/**
 * Upper bounds of glyph widths in bold Helvetica, Arial and Roboto. Text cannot be measured
 * instead, because Android's PDF renderer runs no script.
 */
const GLYPH_WIDTHS_EM: readonly (readonly [RegExp, number])[] = [
  [/^[ !'(),\-./:;I[\]fijlrt|]/, 0.39],
  [/^[%@MWmw]/, 0.98],
  [/^[&A-Z]/, 0.78],
  [/^[ -~]/, 0.62],
  [/^[α-ωа-я]/, 0.88],
  [/^[\u0080-\u08ff\u2e80-\ud7af]/, 1.05],
];
/** Covers emoji and Indic syllables. */
const MAX_GLYPH_WIDTH_EM = 1.4;

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEMES) ?? [];
}

function getGlyphWidthEm(grapheme: string): number {
  return GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(grapheme))?.[1] ?? MAX_GLYPH_WIDTH_EM;
}

interface Segment {
  text: string;
  widthEm: number;
}

function measureSegment(text: string): Segment {
  const widthEm = splitGraphemes(text).reduce((sum, glyph) => sum + getGlyphWidthEm(glyph), 0);
  return { text, widthEm };
}

const SPACE = measureSegment(' ');
const NO_SEPARATOR = measureSegment('');

/** Breaks between words, and between the graphemes of a word that is wider than a line. */
function wrapWords(words: readonly Segment[], lineWidthEm: number): string[] {
  const lines: Segment[] = [];
  for (const word of words) {
    const segments =
      word.widthEm <= lineWidthEm ? [word] : splitGraphemes(word.text).map(measureSegment);
    segments.forEach((segment, index) => {
      const separator = index === 0 ? SPACE : NO_SEPARATOR;
      const line = lines[lines.length - 1];
      if (line && line.widthEm + separator.widthEm + segment.widthEm <= lineWidthEm) {
        line.text += separator.text + segment.text;
        line.widthEm += separator.widthEm + segment.widthEm;
      } else {
        lines.push({ ...segment });
      }
    });
  }
  return lines.map((line) => line.text);
}

export function getTextHeight({ fontSize, lines }: FittedText): number {
  return lines.length * fontSize * LINE_HEIGHT_EM;
}

export function positionLines({ lines, fontSize }: FittedText, topY: number): TextLine[] {
  return lines.map((text, index) => {
    const baselineY = topY + (index * LINE_HEIGHT_EM + BASELINE_OFFSET_EM) * fontSize;
    return { text, baselineY, fontSize };
  });
}

/** Wraps all of `text` at the largest font size that fits `box`. Nothing is truncated. */
export function fitText(text: string, box: TextBox): FittedText {
  const words = text.split(/\s+/).filter(Boolean).map(measureSegment);
  const unbrokenFontSize = box.width / Math.max(0, ...words.map((word) => word.widthEm));
  let fontSize = Math.min(
    box.maxFontSize,
    Math.max(Math.floor(unbrokenFontSize), box.wordBreakFontSize),
  );
  for (;;) {
    const fittedText = { fontSize, lines: wrapWords(words, box.width / fontSize) };
    if (getTextHeight(fittedText) <= box.height) return fittedText;
    fontSize *= FONT_SIZE_STEP_RATIO;
  }
}

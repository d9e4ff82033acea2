import { useMemo, type ReactElement } from 'react';

import { findDifferingRanges } from '@/core/differences';
import { HighlightedText } from '@/ui/components';

interface ComparedTextProps {
  text: string;
  otherText: string;
}

/** Shows `text` and marks the words that `otherText` lacks. */
export function ComparedText({ text, otherText }: ComparedTextProps): ReactElement {
  const ranges = useMemo(() => findDifferingRanges(text, otherText), [text, otherText]);
  return <HighlightedText text={text} ranges={ranges} />;
}

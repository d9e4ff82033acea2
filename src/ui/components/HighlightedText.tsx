import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '@/ui/theme';

import { AppText, type AppTextProps } from './AppText';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** In ascending order, without overlap. */
  ranges?: readonly TextRange[];
}

export function HighlightedText({
  text,
  ranges = [],
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="highlight" style={styles.highlight}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { backgroundColor: colors.matchHighlight, color: colors.textPrimary },
}));

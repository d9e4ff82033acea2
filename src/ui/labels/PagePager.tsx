import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SheetFormat } from '@/core/labels/sheetFormats';
import type { PositionedLabel } from '@/core/labels/sheetLayout';
import { labelsText } from '@/i18n/labels';
import { IconButton, LiveText } from '@/ui/components';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/ui/theme';

import { PagePreview } from './PagePreview';

const MAX_PAGE_WIDTH = 280;

interface PagePagerProps {
  format: SheetFormat;
  pages: readonly (readonly PositionedLabel[])[];
  skippedCount: number;
  onChangeSkippedCount: (skippedCount: number) => void;
}

export function PagePager({
  format,
  pages,
  skippedCount,
  onChangeSkippedCount,
}: PagePagerProps): ReactElement {
  const styles = useStyles();
  const availableWidth = useWindowDimensions().width - 2 * (spacing.lg + MIN_TOUCH_TARGET);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const lastPageIndex = pages.length - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const isFirstPage = pageIndex === 0;

  return (
    <View style={styles.pager}>
      <View style={styles.row}>
        {pages.length > 1 && (
          <IconButton
            icon={ChevronLeft}
            label={labelsText.previousPage}
            isDisabled={isFirstPage}
            onPress={() => setRequestedPageIndex(pageIndex - 1)}
          />
        )}
        <PagePreview
          format={format}
          labels={pages[pageIndex] ?? []}
          skippedCount={isFirstPage ? skippedCount : 0}
          width={Math.min(availableWidth, MAX_PAGE_WIDTH)}
          onPressSlot={isFirstPage ? onChangeSkippedCount : undefined}
        />
        {pages.length > 1 && (
          <IconButton
            icon={ChevronRight}
            label={labelsText.nextPage}
            isDisabled={pageIndex === lastPageIndex}
            onPress={() => setRequestedPageIndex(pageIndex + 1)}
          />
        )}
      </View>
      <LiveText variant="caption" color="textPrimary">
        {labelsText.pageNumber(pageIndex + 1, pages.length)}
      </LiveText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));

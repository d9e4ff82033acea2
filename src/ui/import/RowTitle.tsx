import type { ReactElement } from 'react';

import { AppText } from '@/ui/components';

/** A row's title that stays within two lines, however long the user's name for it is. */
export function RowTitle({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="bodyStrong" numberOfLines={2}>
      {text}
    </AppText>
  );
}

import type { ReactElement } from 'react';

import type { AreaFields } from '@/core/records';
import { AppText, ListRow, type ListRowProps } from '@/ui/components';
import { AreaDot } from '@/ui/records';

interface AreaRowProps extends Omit<ListRowProps, 'leading' | 'title'> {
  area: AreaFields;
}

export function AreaRow({ area, ...rowProps }: AreaRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<AreaDot color={area.color} />}
      title={
        <AppText variant="bodyStrong" numberOfLines={2}>
          {area.name}
        </AppText>
      }
    />
  );
}

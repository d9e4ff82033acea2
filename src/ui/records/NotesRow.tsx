import type { ReactElement } from 'react';

import { recordText } from '@/i18n/records';
import { AppText, ListRow } from '@/ui/components';

export function NotesRow({ notes }: { notes: string }): ReactElement {
  return <ListRow caption={recordText.notes} title={<AppText selectable>{notes}</AppText>} />;
}

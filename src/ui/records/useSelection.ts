import { useMemo, useState } from 'react';

import { useHardwareBack } from '@/ui/components';

export interface Selection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** Enters selection mode with exactly `ids` selected. */
  selectIds: (ids: readonly string[]) => void;
  /** Also enters selection mode. */
  toggleId: (id: string) => void;
  endSelection: () => void;
}

/** The state of multi-select in one list. Android's Back ends it before leaving the screen. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isActive = selectedIds !== undefined;

  useHardwareBack(isActive ? () => setSelectedIds(undefined) : undefined);

  return useMemo(
    () => ({
      isActive,
      selectedIds: selectedIds ?? new Set(),
      selectIds: (ids) => setSelectedIds(new Set(ids)),
      toggleId: (id) => setSelectedIds((currentIds) => toggleMember(currentIds, id)),
      endSelection: () => setSelectedIds(undefined),
    }),
    [isActive, selectedIds],
  );
}

function toggleMember(ids: ReadonlySet<string> | undefined, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  return toggledIds;
}

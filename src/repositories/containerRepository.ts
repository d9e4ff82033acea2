import type { Container, ContainerFields } from '@/core/records';

import type { ContainerDraft, RecordFactory } from './recordFactory';
import type { RunWrite } from './recordWriter';

export class ContainerRepository {
  constructor(
    private readonly runWrite: RunWrite,
    private readonly factory: RecordFactory,
  ) {}

  /** `parentId` names an area, or a unit for containers that are not placed yet. */
  createContainers(parentId: string, drafts: readonly ContainerDraft[]): Promise<Container[]> {
    return this.runWrite((writer) => {
      const containers = drafts.map((draft) => this.factory.createContainer(parentId, draft));
      writer.insertUnder(parentId, containers);
      writer.addRecentLocation(containers[0]?.id ?? parentId);
      return containers;
    });
  }

  updateContainer(original: Container, values: Partial<ContainerFields>): Promise<void> {
    return this.runWrite((writer) => writer.updateRecord<Container>(original, values));
  }
}

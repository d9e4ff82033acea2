import type { RecordStore } from '@/db/recordStore';

import { AccessRepository } from './accessRepository';
import { AreaRepository } from './areaRepository';
import { ContainerRepository } from './containerRepository';
import { CopyRepository } from './copyRepository';
import { ItemRepository } from './itemRepository';
import { PhotoRepository } from './photoRepository';
import { RecordFactory, type RecordGenerators } from './recordFactory';
import { RecordRepository } from './recordRepository';
import { RecordWriter, type RunWrite } from './recordWriter';
import { UnitRepository } from './unitRepository';

/** Each write validates, checks access and limits, and resolves only after its commit is durable. */
export interface Repositories {
  access: AccessRepository;
  units: UnitRepository;
  areas: AreaRepository;
  containers: ContainerRepository;
  items: ItemRepository;
  photos: PhotoRepository;
  records: RecordRepository;
  copies: CopyRepository;
}

export function createRepositories({
  store,
  ...generators
}: RecordGenerators & { store: RecordStore }): Repositories {
  const access = new AccessRepository(store);
  const factory = new RecordFactory(generators);
  const runWrite: RunWrite = (write) =>
    store.commit((transaction) =>
      write(
        new RecordWriter(store.getInventory(), transaction, access, generators.getCurrentDate()),
      ),
    );

  return {
    access,
    units: new UnitRepository(runWrite, factory),
    areas: new AreaRepository(runWrite, factory),
    containers: new ContainerRepository(runWrite, factory),
    items: new ItemRepository(runWrite, factory),
    photos: new PhotoRepository(runWrite, factory),
    records: new RecordRepository(runWrite),
    copies: new CopyRepository(runWrite, store.getInventory, access, generators),
  };
}

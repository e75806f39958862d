import { createAppStore } from '@/store/createAppStore';

import { createFakeServices } from '../fakes/services';

/** Returns a store on fake services, which are exposed as `store.services`. */
export function createTestStore(tables = {}) {
  const services = createFakeServices(tables);
  return { ...createAppStore(services), services };
}

import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/services';

import { createFakeBilling } from '../fakeBilling';
import { createDevClock } from './devClock';
import { wrapDatabaseFiles } from './devDatabaseFiles';
import type { DevUrls } from './devUrls';

/** The device's services with fake billing, an adjustable clock and the demo account's content. */
export function createDevServices(
  { apiUrl, controlUrl }: DevUrls,
  browserStandIns: Partial<Services> = {},
): Services {
  const clock = createDevClock(controlUrl);
  const services = { ...createDeviceServices(apiUrl), ...browserStandIns, getNow: clock.getNow };
  return {
    ...services,
    billing: createFakeBilling({
      controlUrl,
      getNow: clock.getNow,
      secureStore: services.secureStore,
    }),
    databaseFiles: wrapDatabaseFiles(services, clock),
  };
}

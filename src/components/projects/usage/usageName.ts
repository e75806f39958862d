import type { YarnUsage } from '@/domain/schemas/project';
import type { Yarn } from '@/domain/schemas/yarn';
import { joinDetails } from '@/i18n/joinDetails';

/** Includes the colorway, which tells two colors of one yarn apart. `yarn` is undefined for a deleted yarn. */
export function formatUsageName(usage: YarnUsage, yarn: Yarn | undefined): string {
  return yarn ? joinDetails(yarn.name, yarn.colorway) : usage.yarnNameSnapshot;
}

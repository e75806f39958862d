import type { Yarn } from '@/domain/schemas/yarn';
import { DEFAULT_YARN_COLOR } from '@/styles/theme';

/** 22% opacity, as the alpha channel of a `#RRGGBBAA` color. */
const BACKGROUND_ALPHA_HEX = '38';

export function getArtworkColors(yarn: Yarn | undefined): { colorHex: string; backgroundColor: string } {
  const colorHex = yarn?.colorHex ?? DEFAULT_YARN_COLOR;
  return { colorHex, backgroundColor: colorHex + BACKGROUND_ALPHA_HEX };
}

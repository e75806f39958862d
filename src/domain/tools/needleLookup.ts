import { NEEDLE_SIZES, type NeedleSize } from '../needles';

export interface NeedleLookup {
  /** False if `sizes` holds the nearest smaller and larger sizes instead of matches. */
  isExact: boolean;
  sizes: NeedleSize[];
}

type ConvertibleSize = NeedleSize & { usSize: string };

const CONVERTIBLE_SIZES = NEEDLE_SIZES.filter((size): size is ConvertibleSize => size.usSize !== null);
const ONLY_ZEROS = /^[0０]+$/;

/** Maps the US sizes 0, 00 and 000 to 0, -1 and -2, so that rank order is diameter order. */
function getUsSizeRank(value: number, text: string): number {
  return ONLY_ZEROS.test(text) ? 1 - text.length : value;
}

function findSizesByRank(rank: number, getRank: (size: ConvertibleSize) => number): NeedleLookup {
  const matches = CONVERTIBLE_SIZES.filter((size) => getRank(size) === rank);
  if (matches.length > 0) return { isExact: true, sizes: matches };

  const smallerSizes = CONVERTIBLE_SIZES.filter((size) => getRank(size) < rank);
  const largerSizes = CONVERTIBLE_SIZES.filter((size) => getRank(size) > rank);
  return { isExact: false, sizes: [...smallerSizes.slice(-1), ...largerSizes.slice(0, 1)] };
}

/** A diameter without a US equivalent, such as 7 mm, returns its neighbors. */
export function findNeedlesByDiameter(millimeters: number): NeedleLookup {
  return findSizesByRank(millimeters, (size) => size.millimeters);
}

/** `text` is the typed form of `value`, and distinguishes 0 from 00. */
export function findNeedlesByUsSize(value: number, text: string): NeedleLookup {
  const rank = getUsSizeRank(value, text.trim());
  return findSizesByRank(rank, ({ usSize }) => getUsSizeRank(Number(usSize), usSize));
}

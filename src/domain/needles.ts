export interface NeedleSize {
  millimeters: number;
  /** A label, not a number: 0, 00 and 000 differ. Null where the US scale has no equivalent. */
  usSize: string | null;
}

export const NEEDLE_SIZES: NeedleSize[] = [
  { millimeters: 1.25, usSize: '0000' },
  { millimeters: 1.5, usSize: '000' },
  { millimeters: 1.75, usSize: '00' },
  { millimeters: 2, usSize: '0' },
  { millimeters: 2.25, usSize: '1' },
  { millimeters: 2.5, usSize: '1.5' },
  { millimeters: 2.75, usSize: '2' },
  { millimeters: 3, usSize: '2.5' },
  { millimeters: 3.25, usSize: '3' },
  { millimeters: 3.5, usSize: '4' },
  { millimeters: 3.75, usSize: '5' },
  { millimeters: 4, usSize: '6' },
  { millimeters: 4.5, usSize: '7' },
  { millimeters: 5, usSize: '8' },
  { millimeters: 5.5, usSize: '9' },
  { millimeters: 6, usSize: '10' },
  { millimeters: 6.5, usSize: '10.5' },
  { millimeters: 7, usSize: null },
  { millimeters: 7.5, usSize: null },
  { millimeters: 8, usSize: '11' },
  { millimeters: 9, usSize: '13' },
  { millimeters: 10, usSize: '15' },
  { millimeters: 12, usSize: '17' },
  { millimeters: 12.75, usSize: '17' },
  { millimeters: 15, usSize: '19' },
  { millimeters: 16, usSize: '19' },
  { millimeters: 19, usSize: '35' },
  { millimeters: 20, usSize: '36' },
  { millimeters: 25, usSize: '50' },
];

export function findUsNeedleSize(millimeters: number): string | null {
  return NEEDLE_SIZES.find((size) => size.millimeters === millimeters)?.usSize ?? null;
}

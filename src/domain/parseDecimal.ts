export type DecimalSeparator = '.' | ',';

type ParseResult = { value: number; error: null } | { value: null; error: 'notANumber' | 'ambiguousNumber' };

const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const UNGROUPED = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_COMMA = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINT = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const GROUPED_BY_SPACE = /^-?[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/;

/** Parses a typed number. `decimalSeparator` is the phone's, and decides how `1,200` and `1.200` are read. */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): ParseResult {
  // NFKC is limited to full-width forms because it would also turn "10²" into "102".
  const normalizedText = text
    .replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'))
    .replaceAll('。', '.')
    .replace('−', '-')
    .trim();

  if (decimalSeparator === '.' && GROUPED_BY_COMMA.test(normalizedText)) {
    return { value: Number(normalizedText.replaceAll(',', '')), error: null };
  }
  if (decimalSeparator === ',' && GROUPED_BY_POINT.test(normalizedText)) {
    return { value: null, error: 'ambiguousNumber' };
  }
  if (UNGROUPED.test(normalizedText) || GROUPED_BY_SPACE.test(normalizedText)) {
    return { value: Number(normalizedText.replace(/\s/g, '').replace(',', '.')), error: null };
  }
  const hasForeignGrouping = GROUPED_BY_COMMA.test(normalizedText) || GROUPED_BY_POINT.test(normalizedText);
  return { value: null, error: hasForeignGrouping ? 'ambiguousNumber' : 'notANumber' };
}

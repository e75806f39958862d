import { MAX_LINE_LENGTH } from './limits';

/** Truncates `name` as needed to keep the result within MAX_LINE_LENGTH code points. */
export function appendNameSuffix(name: string, suffix: string): string {
  return [...name].slice(0, MAX_LINE_LENGTH - [...suffix].length).join('') + suffix;
}

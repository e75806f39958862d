import type { SubstitutionNote } from '@/domain/schemas/substitutionNote';

export function createDemoSubstitutionNotes(_now: Date): SubstitutionNote[] {
  return [];
}

/** Joins the non-empty parts with a middle dot: "Seaside Raglan · 4 mm". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

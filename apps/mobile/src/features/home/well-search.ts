/** Ignores case, accents, spaces and punctuation, so "15 9 f12" finds "15/9-F-12". */
function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036F\s\-–_/.,#'’]/g, "");
}

export function searchWells<Well extends { readonly name: string }>(wells: readonly Well[], query: string): Well[] {
  const normalizedQuery = normalizeName(query);
  return wells.filter(({ name }) => normalizeName(name).includes(normalizedQuery));
}

import { SearchField } from "@standpipe/ui";
import type { ReactElement } from "react";

interface SizeSearchFieldProps {
  readonly query: string;
  readonly onChange: (query: string) => void;
}

export function SizeSearchField({ query, onChange }: SizeSearchFieldProps): ReactElement {
  return <SearchField label="Search sizes" placeholder="Size, weight or kind" value={query} onChangeText={onChange} />;
}

import { useMemo, useState } from 'react';
import { createSearch } from '../services/textSearch';

/** Holds the search of a list. `query` is null while the search field is closed. */
export function useSearch(items, getText) {
  const [query, setQuery] = useState(null);
  const searchItems = useMemo(() => createSearch(items, getText), [items, getText]);
  const results = useMemo(() => searchItems(query ?? ''), [searchItems, query]);
  return { query, setQuery, results, isActive: Boolean(query?.trim()) };
}

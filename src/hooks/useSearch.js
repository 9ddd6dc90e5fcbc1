import { useMemo, useState } from 'react';
import { createSearch } from '../services/textSearch';

/** Holds the search of a list. `query` is null while the search field is closed. */
export function useSearch(items, getText) {
  const [query, setQuery] = useState(null);
  const term = query?.trim() ?? '';
  const searchItems = useMemo(() => createSearch(items, getText), [items, getText]);
  const results = useMemo(() => searchItems(term), [searchItems, term]);
  return { query, setQuery, term, results, isActive: term !== '' };
}

import { Search } from 'lucide-react';
import { useEffect, useRef } from 'react';

import { setFilter, useUrlState } from '../lib/use-url-state';

const DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 100;

/** Edits the URL parameter `query`. */
export function SearchFilter({ label }: { label: string }) {
  const urlQuery = useUrlState().getText('query') ?? '';
  const inputRef = useRef<HTMLInputElement>(null);
  const timerRef = useRef<number>(undefined);

  // The URL also changes by itself, with the Back button or "Clear filters". Unsent typing wins over it.
  useEffect(() => {
    if (inputRef.current && timerRef.current === undefined) {
      inputRef.current.value = urlQuery;
    }
  }, [urlQuery]);
  useEffect(() => () => window.clearTimeout(timerRef.current), []);

  function scheduleSearch(query: string) {
    window.clearTimeout(timerRef.current);
    timerRef.current = window.setTimeout(() => {
      timerRef.current = undefined;
      setFilter('query', query, 'replaceState');
    }, DEBOUNCE_MS);
  }

  return (
    <div className="relative w-full sm:w-72">
      <Search size={16} className="pointer-events-none absolute top-3 left-3 text-secondary" />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_QUERY_LENGTH}
        onChange={(event) => scheduleSearch(event.target.value)}
        className="h-10 w-full control pl-9"
      />
    </div>
  );
}

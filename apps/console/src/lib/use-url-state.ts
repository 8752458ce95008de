import { useSearchParams } from 'next/navigation';

const CURSOR_PARAM = 'cursor';
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Next.js updates `useSearchParams` on a change of the browser's history. */
function updateUrl(
  change: (params: URLSearchParams) => void,
  method: 'pushState' | 'replaceState' = 'pushState',
) {
  const url = new URL(window.location.href);
  change(url.searchParams);
  window.history[method](null, '', url);
}

/** Sets a filter, or removes it for an empty `value`, and returns to the first page. */
export function setFilter(name: string, value: string, method?: 'replaceState') {
  updateUrl((params) => {
    params.delete(CURSOR_PARAM);
    params.delete(name);
    if (value) {
      params.set(name, value);
    }
  }, method);
}

export function clearFilters() {
  updateUrl((params) => [...params.keys()].forEach((name) => params.delete(name)));
}

/** The URL holds the cursor of every page passed, because the API pages only forwards. */
export function setCursors(cursors: string[]) {
  updateUrl((params) => {
    params.delete(CURSOR_PARAM);
    cursors.forEach((cursor) => params.append(CURSOR_PARAM, cursor));
  });
  window.scrollTo({ top: 0 });
}

/** Reads the filters and the page of a list from the URL. */
export function useUrlState() {
  const params = useSearchParams();
  const cursors = params.getAll(CURSOR_PARAM);
  return {
    cursors,
    cursor: cursors.at(-1),
    /** The record of a detail page. A link without one asks for a record that does not exist. */
    id: params.get('id') || NIL_UUID,
    hasFilters: params.size > 0,
    getText: (name: string) => params.get(name) || undefined,
    /** Ignores a value that is not one of `choices`. */
    getChoice: <Choice extends string | number>(name: string, choices: readonly Choice[]) =>
      choices.find((choice) => String(choice) === params.get(name)),
  };
}

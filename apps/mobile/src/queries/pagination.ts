/** Options of an infinite query over a `{items, nextCursor}` collection. */
export const PAGINATION_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

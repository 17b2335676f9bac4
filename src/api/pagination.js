/** Options of `useInfiniteQuery` for a cursor-paginated endpoint; `pageParam` is the cursor. */
export const cursorPageOptions = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

/** Returns the rows of every loaded page. Suits the `select` option. */
export function flattenPages(data) {
  return data.pages.flatMap(page => page.results);
}

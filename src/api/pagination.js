/** Options of `useInfiniteQuery` for a cursor-paginated endpoint; `pageParam` is the cursor. */
export const cursorPageOptions = {
  initialPageParam: null,
  getNextPageParam: page =>
    page.next && new URL(page.next).searchParams.get('cursor'),
};

/** Returns the rows of every loaded page. Suits the `select` option. */
export function flattenPages(data) {
  return data.pages.flatMap(page => page.results);
}

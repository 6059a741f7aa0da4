// The window is the page on screen and its neighbours. A refetch keeps the cached pages outside
// it and marks them `isOutdated`, so that its cost does not grow with the number of loaded pages.
const WINDOW_RADIUS = 1;

/** Every page is in the window while `visibleIndex` is null. */
function isInWindow(index, visibleIndex) {
  return (
    visibleIndex === null || Math.abs(index - visibleIndex) <= WINDOW_RADIUS
  );
}

/** The cached page to use for `{ index, cursor }`, or undefined if it must be requested. */
export function findReusablePage(queryState, { index, cursor }, visibleIndex) {
  const { data, isInvalidated } = queryState;
  const page = data?.pages[index];
  // The first page is the one that is persisted.
  if (!page || index === 0) return undefined;
  const isCurrent =
    !isInvalidated &&
    !page.isOutdated &&
    data.pageParams[index].cursor === cursor;
  if (isCurrent) return page;
  return isInWindow(index, visibleIndex)
    ? undefined
    : { ...page, isOutdated: true };
}

export function hasOutdatedPageInWindow(pages, visibleIndex) {
  return pages.some(
    ({ isOutdated }, index) => isOutdated && isInWindow(index, visibleIndex),
  );
}

/** Concatenates `page[field]`. An item that moved is left out of the outdated page. */
export function listPageItems(pages, field) {
  const listedIds = new Set(
    pages
      .flatMap((page) => (page.isOutdated ? [] : page[field]))
      .map(({ id }) => id),
  );
  return pages.flatMap((page) => {
    if (!page.isOutdated) return page[field];
    const items = page[field].filter(({ id }) => !listedIds.has(id));
    items.forEach(({ id }) => listedIds.add(id));
    return items;
  });
}

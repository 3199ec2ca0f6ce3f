/** About one page of rows, so the next page loads while the current one is read. */
export const NEXT_PAGE_DISTANCE_IN_SCREENS = 4;

/** A pattern's detail is prefetched when its row has been visible for this long. */
export const DETAIL_PREFETCH_VIEW_TIME_MS = 300;

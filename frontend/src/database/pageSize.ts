/** The count of rows in one page of a list that `usePagedQuery` reads. */
export const PAGE_SIZE = 50;

/** A phone has no tab or window to name. */
export const usePageTitle = () => {};

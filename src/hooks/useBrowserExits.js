// A phone has no tab to close, and its ways back all pass through the navigator.
export function useBrowserBack() {}
export function useCloseWarning() {}

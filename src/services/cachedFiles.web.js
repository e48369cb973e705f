/** In a browser an export goes straight to the user's downloads, and no copy is kept. */
export const clearCachedFiles = async () => {};
export const clearOldExports = async () => {};

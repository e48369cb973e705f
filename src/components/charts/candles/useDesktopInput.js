/** A phone has no wheel or keys. The web build has its own version of this file. */
export const useDesktopInput = () => ({});

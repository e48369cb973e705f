/** A phone runs one copy of the app, so nothing can take the lock from it. */
export const takeTabLock = () => () => {};

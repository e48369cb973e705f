/** The stand-ins for outside services that the local server hosts. */
export const FAKES = [];

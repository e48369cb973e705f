/** Something that the person running a command can put right. It is printed with no stack. */
export class SetupError extends Error {}

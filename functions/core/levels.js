export const LEVELS = ['beginner', 'intermediate', 'advanced'];

/** The level one step up (1) or down (-1), or undefined at either end. */
export const stepLevel = (level, step) => LEVELS[LEVELS.indexOf(level) + step];

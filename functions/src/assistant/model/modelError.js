/** A failure of the model's server. Its message is for the operator's log, never for the app. */
export class ModelError extends Error {}

/** A problem with the developer's machine. Its message is one line that names the setting to change. */
export class SetupError extends Error {}

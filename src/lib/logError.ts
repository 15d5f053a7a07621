/**
 * The single sink for unexpected errors. Only the error's name and message
 * are logged: an HTTP error object holds tokens, coordinates and message text.
 */
export function logError(context: string, error: unknown): void {
  console.warn(`${context}: ${String(error)}`);
}

/** Runs `task` without awaiting it, and logs its rejection under `context`. */
export function runDetached(context: string, task: Promise<unknown>): void {
  task.catch(error => logError(context, error));
}

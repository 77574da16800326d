/** Writes a failure that has no caller to report it to the device log. Nothing is uploaded. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}

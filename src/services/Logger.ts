/** Writes to the device's own log. Messages hold no user data. */
export interface Logger {
  logError(message: string, cause: unknown): void;
}

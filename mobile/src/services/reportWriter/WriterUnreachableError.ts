/** The request did not reach the backend, so the analysis stays queued. */
export class WriterUnreachableError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'WriterUnreachableError';
  }
}

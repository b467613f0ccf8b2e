/** Its message goes to the caller and its code to the log, so neither may hold a user's text. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

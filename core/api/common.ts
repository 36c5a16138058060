/** The body of every response with a status of 400 or more. */
export interface ErrorResponse {
  message: string;
}

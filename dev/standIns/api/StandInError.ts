/** Thrown by a stand-in route to respond with one of the API's errors. */
export class StandInError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: object = {},
  ) {
    super(code);
  }
}

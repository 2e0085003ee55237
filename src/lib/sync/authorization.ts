/**
 * Calls `request` with the access token of `accountId`, and after a 401 once more with a refreshed
 * one. Rejects with `SignInRequiredError` if there are no tokens or the refresh is refused.
 */
export type Authorizer = <Result>(
  accountId: string,
  request: (accessToken: string) => Promise<Result>,
) => Promise<Result>;

export class SignInRequiredError extends Error {
  override readonly name = 'SignInRequiredError';
}

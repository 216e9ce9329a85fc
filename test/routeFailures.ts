import type { ApiStandIn } from './api';

/** The stand-in reports any error other than a `StandInError` as a network failure. */
const NETWORK_ERROR = new Error('The connection was reset.');

/** Makes every request to `route` fail. Returns the function that restores the route. */
export function failRoute(api: ApiStandIn, route: string, error = NETWORK_ERROR) {
  const handler = api.routes[route]!;
  api.routes[route] = () => Promise.reject(error);
  return () => {
    api.routes[route] = handler;
  };
}

/** The next request to `route` fails and has no effect. */
export function failNextRequest(api: ApiStandIn, route: string, error = NETWORK_ERROR) {
  api.routes[route] = jest
    .fn(api.routes[route])
    .mockImplementationOnce(() => Promise.reject(error));
}

/** The next request to `route` takes effect, and its response waits for `afterCommit`. */
export function interceptNextResponse(api: ApiStandIn, route: string, afterCommit: () => unknown) {
  const handler = api.routes[route]!;
  api.routes[route] = async (request) => {
    api.routes[route] = handler;
    const response = await handler(request);
    await afterCommit();
    return response;
  };
}

/** The next request to `route` takes effect, then `afterCommit` runs and the response is lost. */
export function dropNextResponse(api: ApiStandIn, route: string, afterCommit?: () => void) {
  interceptNextResponse(api, route, () => {
    afterCommit?.();
    throw NETWORK_ERROR;
  });
}

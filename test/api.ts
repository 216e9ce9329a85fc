export { ApiStandIn } from '../dev/standIns/api/ApiStandIn';
export { StandInError } from '../dev/standIns/api/StandInError';

export function getRequestBody<Body>({ body }: { body: unknown }) {
  // The app builds its requests from the generated types, and the stand-in does not validate them.
  return body as Body;
}

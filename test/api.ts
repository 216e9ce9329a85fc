export { ApiStandIn } from '../dev/standIns/api/ApiStandIn';
export { StandInError } from '../dev/standIns/api/StandInError';

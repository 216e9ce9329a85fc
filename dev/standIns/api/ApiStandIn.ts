import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { RECORD_ROUTES } from '@/features/sync/records';
import { API_ENUMS, type Profile } from '@/services/api';

import { RecordTable, type RecordWrite } from './RecordTable';
import { StandInError } from './StandInError';

const FIXED_TOKEN = 'stand-in-token';

const DEFAULT_PROFILE: Profile = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: null,
  birthYear: 1996,
  country: null,
  role: 'user',
  isSubscriber: false,
  subscriptionExpiresAt: null,
  reminderTime: null,
  remindersOn: false,
  timeZone: 'UTC',
  hasAiConsent: false,
  hasAcceptedCommunityRules: false,
  hasCompletedOnboarding: true,
  createdAt: '2027-01-01T00:00:00Z',
};

export interface StandInRequest {
  /** The method and the path with `:id` for its UUID, such as `PUT /entries/:id`. */
  route: string;
  id: string;
  body: unknown;
  params: Partial<Record<string, string>>;
}

/** Returns the response body, or throws a `StandInError`. Any other error is a network failure. */
export type RouteHandler = (request: StandInRequest) => unknown;

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

function parseRequest(config: InternalAxiosRequestConfig<unknown>): StandInRequest {
  const { method = 'get', url = '', data } = config;
  return {
    route: `${method.toUpperCase()} ${url.replace(UUID_PATTERN, ':id')}`,
    id: UUID_PATTERN.exec(url)?.[0] ?? '',
    body: typeof data === 'string' ? JSON.parse(data) : data,
    // Axios types `params` as `any`.
    params: (config.params ?? {}) as StandInRequest['params'],
  };
}

/** The API in memory for one user, with a fixed token. Tests add or replace routes in `routes`. */
export class ApiStandIn {
  readonly records = new RecordTable();
  readonly requests: StandInRequest[] = [];
  readonly routes: Record<string, RouteHandler>;
  profile: Profile;
  /** Makes every private route respond with 401 until the next sign-in. */
  isTokenExpired = false;

  constructor(profile: Partial<Profile> = {}) {
    this.profile = { ...DEFAULT_PROFILE, ...profile };
    this.routes = {
      'POST /auth/session': () => {
        this.isTokenExpired = false;
        return { token: FIXED_TOKEN, user: this.profile };
      },
      'POST /risk': () => ({ category: null }),
      'GET /me': () => this.profile,
      'PATCH /me': ({ body }) => Object.assign(this.profile, body),
      'GET /changes': ({ params }) => this.records.getPage(params.cursor, Number(params.limit)),
    };
    for (const type of API_ENUMS.RecordType) {
      const { path } = RECORD_ROUTES[type];
      // The stand-in trusts the app to send the sync fields.
      this.routes[`PUT ${path}/:id`] = ({ id, body }) =>
        this.records.putRecord(type, id, body as RecordWrite);
      this.routes[`DELETE ${path}/:id`] = ({ id, params }) =>
        this.records.deleteRecord(type, id, params.localDate ?? '');
    }
  }

  listRequests(route: string): StandInRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  listRequestBodies(route: string): unknown[] {
    return this.listRequests(route).map(({ body }) => body);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const response = { statusText: '', headers: {}, config };
    try {
      const body = await this.handleRequest(parseRequest(config));
      const data = config.responseType === 'arraybuffer' ? body : JSON.stringify(body);
      return { ...response, status: 200, data };
    } catch (error) {
      if (!(error instanceof StandInError)) {
        throw new AxiosError(String(error), AxiosError.ERR_NETWORK, config);
      }
      const data = JSON.stringify({ code: error.code, message: error.code, ...error.details });
      const errorResponse = { ...response, status: error.status, data };
      throw new AxiosError(error.code, undefined, config, undefined, errorResponse);
    }
  };

  private handleRequest(request: StandInRequest): unknown {
    this.requests.push(request);
    if (this.isTokenExpired && request.route !== 'POST /auth/session') {
      throw new StandInError(401, 'invalid_token');
    }
    const handler = this.routes[request.route];
    if (!handler) throw new StandInError(404, 'not_found');
    return handler(request);
  }
}

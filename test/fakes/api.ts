import axios, { AxiosError } from 'axios';

export const SERVER_URL = 'https://sadu.test';

/** Throw it from a handler to refuse the request. */
export class Refusal extends Error {
  constructor(status, code) {
    super(code);
    this.status = status;
    this.code = code;
  }
}

/** Answers the app's HTTP requests. A request with no handler fails as if the phone were offline. */
export class FakeApi {
  handlers = new Map();
  requests = [];

  constructor() {
    axios.defaults.adapter = config => this.answerRequest(config);
  }

  /** `route` is like `GET /tasks/42`. `reply` is a body, or a function of `{ body, query, headers }`. */
  on(route, reply) {
    this.handlers.set(route, typeof reply === 'function' ? reply : () => reply);
    return this;
  }

  refuse(route, status, code) {
    return this.on(route, () => Promise.reject(new Refusal(status, code)));
  }

  getRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  async answerRequest(config) {
    const url = new URL(config.url);
    const request = {
      route: `${config.method.toUpperCase()} ${url.pathname}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    if (!handler) {
      throw new AxiosError(`No handler for ${request.route}`, AxiosError.ERR_NETWORK, config);
    }
    try {
      return { status: 200, data: JSON.stringify(await handler(request)), headers: {}, config };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const data = JSON.stringify({ code: error.code, message: error.code });
      throw new AxiosError(error.code, undefined, config, null, {
        status: error.status,
        data,
        headers: {},
        config,
      });
    }
  }
}

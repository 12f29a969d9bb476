import { ApiError } from '@ovoo/core';

/** A dependency failed and the request can be repeated. `cause` is logged, not sent. */
export class ServiceUnavailableError extends ApiError {
  constructor(dependency: 'database' | 'media directory', cause: unknown) {
    super('service_unavailable', `The ${dependency} is unavailable`);
    this.cause = cause;
  }
}

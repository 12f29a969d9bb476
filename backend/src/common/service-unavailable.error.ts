import { ApiError } from '@ovoo/core';

export type Dependency = 'database' | 'media directory';

/** A dependency failed and the request can be repeated. `cause` is logged, not sent. */
export class ServiceUnavailableError extends ApiError {
  constructor(dependency: Dependency, cause: unknown) {
    super('service_unavailable', `The ${dependency} is unavailable`);
    this.cause = cause;
  }
}

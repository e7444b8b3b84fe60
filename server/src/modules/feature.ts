import type { Router } from 'express';
import type { Context } from '../context.js';
import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';

/** What a group of related modules adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: Job[];
  /** Routers of HTML pages, which are not part of the OpenAPI file. */
  pageRouters?: ((context: Context) => Router)[];
}

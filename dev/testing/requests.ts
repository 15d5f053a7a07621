import { server } from './testRuntime';

/** The parsed JSON bodies of the matching requests, oldest first. */
export function getRequestBodies(
  method: 'post' | 'put',
  path: string | RegExp,
) {
  return server.history[method]
    .filter(({ url = '' }) =>
      typeof path === 'string' ? url === path : path.test(url),
    )
    .map(request => JSON.parse(request.data ?? 'null'));
}

/**
 * Returns the IP address from which `request` reached Google's front end, which appends it to
 * X-Forwarded-For. Express's `request.ip` is that header's first entry, which the client can set.
 */
export function getClientAddress(request) {
  return request?.headers?.['x-forwarded-for']?.split(',').at(-1).trim() ?? request?.ip;
}

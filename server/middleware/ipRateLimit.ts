import type { RequestHandler } from 'express';
import * as ipaddr from 'ipaddr.js';

import type { AppDependencies } from '../dependencies';
import { consumeRateLimit } from '../services/rateLimiter';

/** All of an IPv4 address, or the /64 prefix of an IPv6 address, which one subscriber controls. */
function getClientKey(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Guards the routes that hash a password or a reset code. */
export function limitByIpAddress(dependencies: AppDependencies): RequestHandler {
  return async (request, _response, next) => {
    await consumeRateLimit(dependencies, 'authRequestsByIp', getClientKey(request.ip ?? ''));
    next();
  };
}

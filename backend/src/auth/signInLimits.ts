import ipaddr from 'ipaddr.js';

import type { RateLimit } from './rateLimits';
import { MAX_ATTEMPT_COUNT } from './signInCodeRepository';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const IPV6_NETWORK_PART_COUNT = 4;

/** Returns an IPv4 address, or an IPv6 address's /64 network, all of which one client controls. */
function getClientNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}

/** The longer window comes first, so that a refusal names the later reset time. */
export function createEmailLimits(email: string): RateLimit[] {
  const key = `start:email:${email}`;
  return [
    { key, maxRequestCount: 20, windowMinutes: MINUTES_PER_DAY },
    { key, maxRequestCount: 5, windowMinutes: 15 },
  ];
}

export function createIpStartLimit(ip: string, hourlyCodesPerIp: number): RateLimit {
  return {
    key: `start:ip:${getClientNetwork(ip)}`,
    maxRequestCount: hourlyCodesPerIp,
    windowMinutes: MINUTES_PER_HOUR,
  };
}

export function createIpVerificationLimit(ip: string, hourlyCodesPerIp: number): RateLimit {
  return {
    key: `verify:ip:${getClientNetwork(ip)}`,
    maxRequestCount: hourlyCodesPerIp * MAX_ATTEMPT_COUNT,
    windowMinutes: MINUTES_PER_HOUR,
  };
}

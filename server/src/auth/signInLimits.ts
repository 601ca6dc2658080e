import { DAY_MS, MINUTE_MS } from '../clock';
import type { RateLimit } from '../rateLimit';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_GUESSES_PER_CODE = 5;

export const EMAILS_PER_ADDRESS: RateLimit[] = [
  { name: 'signInEmailsPerQuarterHour', maxCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'signInEmailsPerDay', maxCount: 20, windowMs: DAY_MS },
];

// A sign-in takes three counted requests, and a whole hospital can share one IP address.
export const REQUESTS_PER_IP: RateLimit = {
  name: 'signInRequestsPerIp',
  maxCount: 1000,
  windowMs: 10 * MINUTE_MS,
};

import { type DestinationStream, type Logger, pino } from 'pino';
import { serverSettings } from './server-settings';
import type { Env } from './settings';

// A node's or mail server's address often carries its credentials, in the user part or the path.
const withoutAddresses = (text = '') => text.replace(/\b(?!file:)[a-z]+:\/\/[^\s"']+/g, '<url>');

export function createLog(env: Env, destination?: DestinationStream): Logger {
  const options = {
    level: serverSettings(env).LOG_LEVEL,
    serializers: {
      // Drivers hang rows, requests and headers on their errors, so only these fields are kept.
      err: ({ name, message, stack, code }: Error & { code?: string }) => ({
        type: name,
        code,
        message: withoutAddresses(message),
        stack: withoutAddresses(stack),
      }),
    },
  };
  return pino(options, destination);
}

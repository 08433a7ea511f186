import { Socket } from 'node:net';
import { devSettings } from '../../dev/settings';

const CONFIGURED_HOSTS = [
  '127.0.0.1',
  '::1',
  'localhost',
  new URL(devSettings().DATABASE_URL).hostname,
];
const contactedHosts = new Set<string>();

const { connect } = Socket.prototype;
Socket.prototype.connect = function connectAndRecord(...args) {
  let hostname = '';
  this.on('lookup', (_error, _address, _family, host) => {
    hostname = host;
    contactedHosts.add(host);
  });
  this.on('connectionAttempt', (address) => contactedHosts.add(hostname || address));
  return connect.apply(this, args);
};

/** The hosts other than loopback and the database's that this process has tried to reach over TCP. */
export const listExternalHosts = () =>
  [...contactedHosts].filter((host) => !CONFIGURED_HOSTS.includes(host));

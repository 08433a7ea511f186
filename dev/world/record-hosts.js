// Appends each host that this process tries to reach over TCP to the file CONTACTED_HOSTS_PATH.
// Plain JavaScript, so that `node --import` can load it before a built server.
import { appendFileSync } from 'node:fs';
import { Socket } from 'node:net';

const recordedHosts = new Set();

function recordHost(host) {
  const logPath = process.env.CONTACTED_HOSTS_PATH;
  if (!logPath || recordedHosts.has(host)) return;
  recordedHosts.add(host);
  // Synchronous, so that the line survives a SIGKILL.
  appendFileSync(logPath, `${host}\n`);
}

const { connect } = Socket.prototype;
Socket.prototype.connect = function connectAndRecord(...args) {
  let hostname = '';
  this.on('lookup', (_error, _address, _family, host) => {
    hostname = host;
    recordHost(host);
  });
  this.on('connectionAttempt', (address) => recordHost(hostname || address));
  return connect.apply(this, args);
};

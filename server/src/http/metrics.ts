import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import { perServer } from '../runtime/context';

export const metricsOf = perServer(() => {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestSeconds: new Histogram({
      name: 'sycee_request_seconds',
      help: 'Time to answer an HTTP request',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    sockets: new Gauge({ name: 'sycee_sockets', help: 'Open sockets', registers }),
    loopFailures: new Counter({
      name: 'sycee_loop_failures_total',
      help: 'Failed runs of background work',
      labelNames: ['loop'],
      registers,
    }),
  };
});

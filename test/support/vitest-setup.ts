import { afterAll, expect } from 'vitest';
import { drainExternalHosts } from './external-hosts';

afterAll(() => expect(drainExternalHosts(), 'hosts outside the settings').toEqual([]));

import { afterAll, expect } from 'vitest';
import { listExternalHosts } from './external-hosts';

afterAll(() => expect(listExternalHosts(), 'hosts outside the settings').toEqual([]));

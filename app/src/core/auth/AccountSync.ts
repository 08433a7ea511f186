import { socketReady } from '@sycee/domain/api/socket';
import { useEffect } from 'react';
import { useSocketEvent } from '../api/hooks';
import { useServices } from '../services-context';
import { authOf } from './auth';

export function AccountSync() {
  const { sync } = authOf(useServices());
  useEffect(() => void sync(), [sync]);
  useSocketEvent(socketReady, sync);
  return null;
}

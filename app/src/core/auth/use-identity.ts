import { useMe } from '../api/hooks';
import { useServices } from '../services-context';
import { useVaultState } from '../vault/vault';
import { identityFor } from './identity';

/** The same object until the app locks or the identity changes. */
export function useIdentity() {
  const services = useServices();
  const me = useMe();
  return useVaultState(() => me && identityFor(services, me));
}

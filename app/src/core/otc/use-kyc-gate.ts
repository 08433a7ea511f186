import { useNavigator } from '@/navigation/use-navigator';
import { useMe } from '../api/hooks';

/** Returns a function that runs `action` for a verified user and opens KYC for any other. */
export function useKycGate() {
  const { go } = useNavigator();
  const isApproved = useMe()?.kycStatus === 'approved';
  return (action: () => void) => (isApproved ? action() : go('Kyc'));
}

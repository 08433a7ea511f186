import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

export const kycLooks = {
  none: { of: IdCard, tone: 'accent' },
  pending: { of: Hourglass, tone: 'warn' },
  approved: { of: BadgeCheck, tone: 'up' },
  rejected: { of: ShieldAlert, tone: 'down' },
} as const;

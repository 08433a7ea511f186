import { listSessions } from '@sycee/domain/api/auth';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Notice } from '@/components/Notice';
import { useApi } from '@/core/api/hooks';
import { profileWords } from '@/locales/profile';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { useStanding } from '../hooks/use-standing';

export function SignInNotices() {
  const t = useWords(profileWords);
  const dates = useDates();
  const { go } = useNavigator();
  const { waitsUntil, lacksIdentity } = useStanding();
  const stranger = useApi(listSessions).data?.find(
    (session) => !session.current && session.waitsUntil,
  );

  const notice = (text: string, route: 'Identity' | 'Sessions') => (
    <Notice
      tone="warn"
      icon={ShieldAlert}
      action={{ label: t('details'), onPress: () => go(route) }}
    >
      {text}
    </Notice>
  );
  if (waitsUntil)
    return notice(t('waitingNotice', { time: dates.formatTimestamp(waitsUntil) }), 'Identity');
  if (stranger) return notice(t('otherWaitingNotice', { device: stranger.deviceName }), 'Sessions');
  return lacksIdentity ? notice(t('mismatchNotice'), 'Identity') : null;
}

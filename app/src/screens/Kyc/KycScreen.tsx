import { getMyKyc, type MyKyc } from '@sycee/domain/api/kyc';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserPen from 'lucide-react-native/icons/user-pen';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Badge, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import { useApi } from '@/core/api/hooks';
import { kycWords } from '@/locales/kyc';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { ApplicantCard } from './components/ApplicantCard';
import { kycLooks } from './status-looks';

function Standing({ status, submission }: MyKyc) {
  const t = useWords(kycWords);
  return (
    <>
      <View className="items-center gap-2 pb-2">
        <IconDisc {...kycLooks[status]} size={72} />
        <Text size="heading" center>
          {t(`${status}Heading`)}
        </Text>
        <Text tone="muted" center>
          {t(`${status}Lead`)}
        </Text>
        {submission && <Badge label={t(status)} tone={kycLooks[status].tone} />}
      </View>
      {submission?.reason ? <Notice tone="down">{submission.reason}</Notice> : null}
      {submission ? (
        <ApplicantCard applicant={submission} />
      ) : (
        <Section title={t('youNeed')}>
          <ListRow icon={UserPen} title={t('needDetails')} />
          <ListRow icon={IdCard} title={t('needId')} />
          <ListRow icon={ScanFace} title={t('needSelfie')} />
        </Section>
      )}
      <Notice icon={Lock}>{t('privacy')}</Notice>
    </>
  );
}

export function KycScreen() {
  const t = useWords(kycWords);
  const { go, back } = useNavigator();
  const kyc = useApi(getMyKyc);
  const status = kyc.data?.status;
  const action =
    status === 'none' || status === 'rejected' ? (
      <Button
        label={t(status === 'none' ? 'start' : 'again')}
        needsConnection
        onPress={() => go('KycForm')}
      />
    ) : (
      <Button label={t('done')} onPress={back} />
    );
  return (
    <Screen title={t('title')} footer={status && action}>
      <Loaded from={kyc}>{(mine) => <Standing {...mine} />}</Loaded>
    </Screen>
  );
}

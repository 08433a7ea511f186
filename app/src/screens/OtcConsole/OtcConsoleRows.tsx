import { getOtcFee } from '@sycee/domain/api/otc';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { QueueRow } from '@/components/console/QueueRow';
import { ListRow } from '@/components/ListRow';
import { useApi } from '@/core/api/hooks';
import { otcConsoleWords } from '@/locales/otc-console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { FeeSheet } from './components/FeeSheet';

export function OtcConsoleRows() {
  const t = useWords(otcConsoleWords);
  const { go } = useNavigator();
  const { data: fee } = useApi(getOtcFee);
  const [isEditingFee, setIsEditingFee] = useState(false);
  return (
    <>
      <QueueRow
        queue="otcDisputes"
        icon={Scale}
        title={t('disputes')}
        onPress={() => go('OtcDisputeQueue')}
      />
      <ListRow
        icon={Percent}
        title={t('feeSetting')}
        value={fee && `${fee.feePercent}%`}
        onPress={() => setIsEditingFee(true)}
      />
      {isEditingFee && (
        <FeeSheet feePercent={fee?.feePercent ?? ''} onClose={() => setIsEditingFee(false)} />
      )}
    </>
  );
}

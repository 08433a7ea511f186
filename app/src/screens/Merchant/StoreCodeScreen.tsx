import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Hero } from '@/components/Hero';
import { StoreLoader } from '@/components/merchant/StoreLoader';
import { Notice } from '@/components/Notice';
import { QrCode } from '@/components/QrCode';
import { Screen } from '@/components/Screen';
import { useCopy } from '@/components/Toasts';
import { useServices } from '@/core/services-context';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';

export function StoreCodeScreen() {
  const t = useWords(merchantWords);
  const { device } = useServices();
  const copyText = useCopy();
  return (
    <StoreLoader title={t('storeCode')}>
      {({ name, paymentUrl, acceptedAssets }) => (
        <Screen
          title={t('storeCode')}
          actions={
            <IconButton
              icon={Share}
              label={t('share')}
              onPress={() => device.share.text(paymentUrl)}
            />
          }
          footer={<Button label={t('copyLink')} onPress={() => copyText(paymentUrl)} />}
        >
          <Card className="py-6">
            <Hero
              picture={<Avatar name={name} size={56} />}
              figure={name}
              caption={t('storeCodeCaption')}
            />
            <QrCode value={paymentUrl} />
            <View className="flex-row flex-wrap justify-center gap-2 pt-1">
              {acceptedAssets.map((asset) => (
                <CoinLogo key={asset} asset={asset} symbol={asset} size={24} />
              ))}
            </View>
          </Card>
          <Notice>{t('storeCodeHint')}</Notice>
        </Screen>
      )}
    </StoreLoader>
  );
}

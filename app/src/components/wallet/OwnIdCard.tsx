import { groupPublicId, userLink } from '@sycee/domain/public-id';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useMe } from '@/core/api/hooks';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { IconButton } from '../Button';
import { CopyCard } from '../CopyCard';
import { Hero } from '../Hero';
import { QrCode } from '../QrCode';
import { Sheet } from '../sheet/Sheet';

/** The user's Sycee ID, to copy or to show as the QR code that Send and New chat scan. */
export function OwnIdCard({ label }: { label: string }) {
  const t = useWords(walletWords);
  const publicId = useMe()?.publicId;
  const [isCodeOpen, setCodeOpen] = useState(false);
  if (!publicId) return null;
  return (
    <>
      <CopyCard
        label={label}
        value={publicId}
        shown={groupPublicId(publicId)}
        action={
          <IconButton
            icon={QrCodeIcon}
            tone="accent"
            label={t('ownCode')}
            onPress={() => setCodeOpen(true)}
          />
        }
      />
      {isCodeOpen && (
        <Sheet short title={t('ownCode')} onClose={() => setCodeOpen(false)}>
          <QrCode value={userLink(publicId)} size={176} />
          <Hero figure={groupPublicId(publicId)} caption={t('ownCodeHint')} />
        </Sheet>
      )}
    </>
  );
}

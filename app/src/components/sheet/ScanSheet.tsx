import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '@/core/services-context';
import { useWords } from '@/locales/use-words';
import type { Tone } from '@/theme/palette';
import { Button, IconButton } from '../Button';
import { ErrorNotice } from '../Notice';
import { EmptyState } from '../states';
import { Sheet } from './Sheet';

/** Reads one QR code, from the camera or a photo, and closes. */
function ScanSheet({ onCode, onClose }: { onCode(text: string): void; onClose(): void }) {
  const t = useWords();
  const { device } = useServices();
  const [allowed, setAllowed] = useState<boolean>();
  useEffect(() => {
    device.camera.requestPermission().then(setAllowed);
  }, [device]);

  // The camera sees the same code in many frames.
  const found = useRef(false);
  function accept(text: string) {
    if (found.current) return;
    found.current = true;
    onClose();
    onCode(text);
  }
  const photo = useMutation({
    mutationFn: () => device.camera.readQrFromPhoto(),
    onSuccess: (text) => text && accept(text),
  });

  return (
    <Sheet
      title={t('scan')}
      onClose={onClose}
      footer={
        <Button kind="secondary" icon={ImageIcon} label={t('scanPhoto')} onPress={photo.mutate} />
      }
    >
      {allowed === false ? (
        <EmptyState
          icon={CameraOff}
          text={t('cameraDenied')}
          action={{ label: t('openSettings'), onPress: () => device.openSettings() }}
        />
      ) : (
        <View className="aspect-square overflow-hidden rounded-2xl bg-black">
          {allowed && <device.camera.QrScanner onCode={accept} />}
          <View className="absolute inset-12 rounded-2xl border-2 border-white/80" />
        </View>
      )}
      <ErrorNotice error={photo.data === null ? t('scanNothing') : photo.error} />
    </Sheet>
  );
}

/** An icon button that opens the scanner. */
export function ScanButton({ tone, onCode }: { tone?: Tone; onCode(text: string): void }) {
  const t = useWords();
  const [isScanning, setScanning] = useState(false);
  return (
    <>
      <IconButton icon={ScanLine} tone={tone} label={t('scan')} onPress={() => setScanning(true)} />
      {isScanning && <ScanSheet onCode={onCode} onClose={() => setScanning(false)} />}
    </>
  );
}

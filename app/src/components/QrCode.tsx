import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useWords } from '@/locales/use-words';

/** Black on white in both themes, since many scanners read nothing else. */
export function QrCode({ value, size = 196 }: { value: string; size?: number }) {
  return (
    <View
      role="img"
      aria-label={useWords()('qrCode')}
      className="self-center rounded-2xl bg-white p-4"
    >
      <QRCode value={value} size={size} />
    </View>
  );
}

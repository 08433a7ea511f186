import type { ScreeningHit } from '@sycee/domain/api/aml';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { screeningWords } from '@/locales/screening';
import { useWords } from '@/locales/use-words';
import { Notice } from '../Notice';

export function ScreeningHits({ hits }: { hits: ScreeningHit[] }) {
  const t = useWords(screeningWords);
  const lines = hits.map((hit) => [t('hit', hit), hit.note].filter(Boolean).join('\n'));
  return lines.map((line) => (
    <Notice key={line} tone="down" icon={ShieldAlert}>
      {line}
    </Notice>
  ));
}

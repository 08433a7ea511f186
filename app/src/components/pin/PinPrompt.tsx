import { useEffect } from 'react';
import { useStore } from 'zustand';
import { perApp } from '@/core/services';
import { useServices } from '@/core/services-context';
import { createPinRequests } from '@/core/vault/pin-requests';
import { useWords } from '@/locales/use-words';
import { Sheet } from '../sheet/Sheet';
import { PinCheck } from './PinCheck';

const pinRequestsOf = perApp(createPinRequests);

export const usePinPrompt = () => pinRequestsOf(useServices());

/** The one sheet behind every `confirm`. */
export function PinPrompt() {
  const t = useWords();
  const { state } = usePinPrompt();
  const { request, acting, hidden } = useStore(state);
  useEffect(() => () => state.getState().request?.dismiss(), [state]);
  if (!request || hidden) return null;
  return (
    <Sheet title={t('confirm')} onBack={request.dismiss} onClose={request.dismiss}>
      <PinCheck summary={request.summary} busy={acting} onOpen={request.approve} />
    </Sheet>
  );
}

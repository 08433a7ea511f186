import { getBalances } from '@sycee/domain/api/ledger';
import {
  cancelOrder,
  getOrder,
  listOrders,
  markOrderPaid,
  type Order,
  releaseOrder,
  reportLatePayment,
} from '@sycee/domain/api/otc';
import { hasLatePayment } from '@sycee/domain/otc/late-payment';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAction, useOnline } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { useTask } from '@/core/use-task';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const AFFECTED_ENDPOINTS = [getOrder, listOrders, getBalances];

function UnpaidOrderActions({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const isOnline = useOnline();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'markPaid'>();
  const closeSheet = () => setOpenSheet(undefined);
  const cancelAction = useAction(cancelOrder, AFFECTED_ENDPOINTS);
  const markPaidAction = useAction(markOrderPaid, AFFECTED_ENDPOINTS);
  const params = { id: order.id };
  return (
    <View className="flex-row gap-3">
      {/* Offline, one button that reads "No connection" is enough. */}
      {isOnline && (
        <Button
          className="shrink grow"
          kind="secondary"
          label={t('cancel')}
          onPress={() => setOpenSheet('cancel')}
        />
      )}
      <Button
        className="shrink grow"
        label={t('markPaid')}
        needsConnection
        onPress={() => setOpenSheet('markPaid')}
      />
      {openSheet === 'cancel' && (
        <ConfirmSheet
          danger
          title={t('cancelOrder')}
          text={t('cancelOrderText')}
          confirmLabel={t('cancelOrder')}
          onConfirm={() => cancelAction.mutateAsync({ params })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'markPaid' && (
        <ConfirmSheet
          title={t('markPaidTitle')}
          text={t('markPaidText', { amount: formatFiat(order.fiatAmount, order.fiat) })}
          confirmLabel={t('confirm')}
          onConfirm={() => markPaidAction.mutateAsync({ params })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

function TimedOutOrderActions({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const { back } = useNavigator();
  const [isConfirming, setConfirming] = useState(false);
  const reportAction = useAction(reportLatePayment, AFFECTED_ENDPOINTS);
  return (
    <View className="flex-row gap-3">
      <Button
        className="shrink grow"
        kind="secondary"
        label={t('reportLatePayment')}
        needsConnection
        onPress={() => setConfirming(true)}
      />
      <Button className="shrink grow" label={t('done')} onPress={back} />
      {isConfirming && (
        <ConfirmSheet
          title={t('markPaidTitle')}
          text={t('reportLatePaymentText', { amount: formatFiat(order.fiatAmount, order.fiat) })}
          confirmLabel={t('tellSeller')}
          onConfirm={() => reportAction.mutateAsync({ params: { id: order.id } })}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
}

/** A late payment has no escrow to appeal for, so its parties get the chat instead. */
function EscalationButton({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const { go } = useNavigator();
  const { id, conversationId, status } = order;
  if (hasLatePayment(order)) {
    const openChat = () => go('Conversation', { id: conversationId });
    return <Button className="shrink grow" kind="secondary" label={t('chat')} onPress={openChat} />;
  }
  return (
    <Button
      className="shrink grow"
      kind="secondary"
      label={t(status === 'disputed' ? 'addEvidence' : 'appeal')}
      needsConnection
      onPress={() => go('OtcAppeal', { id, conversationId })}
    />
  );
}

function PaidOrderActions({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const { confirm } = usePinPrompt();
  const { formatQuantity } = useTradedAsset(order.asset);
  const releaseAction = useAction(releaseOrder, AFFECTED_ENDPOINTS);
  const isOnline = useOnline();
  const releaseTask = useTask();
  const params = { id: order.id };
  const pinSummary = t('releasePin', {
    fiat: formatFiat(order.fiatAmount, order.fiat),
    amount: formatQuantity(order.cryptoAmount),
    name: order.counterparty.displayName,
  });
  const releaseWithPin = () => confirm(pinSummary, () => releaseAction.mutateAsync({ params }));
  return (
    <>
      <ErrorNotice error={releaseTask.error} />
      <View className="flex-row gap-3">
        {(isOnline || order.role === 'buyer') && <EscalationButton order={order} />}
        {order.role === 'seller' && (
          <Button
            className="shrink grow"
            label={t('release')}
            needsConnection
            busy={releaseTask.busy}
            onPress={() => releaseTask.run(releaseWithPin)}
          />
        )}
      </View>
    </>
  );
}

export function OrderActions({ order }: { order: Order }) {
  const t = useWords();
  const { back } = useNavigator();
  const { status, role, cancelReason } = order;
  if (status === 'escrowed' && role === 'buyer') return <UnpaidOrderActions order={order} />;
  if (status === 'paid' || status === 'disputed' || hasLatePayment(order)) {
    return <PaidOrderActions order={order} />;
  }
  if (cancelReason === 'timeout' && role === 'buyer') return <TimedOutOrderActions order={order} />;
  if (status === 'escrowed') return <Button kind="secondary" label={t('close')} onPress={back} />;
  return <Button label={t('done')} onPress={back} />;
}

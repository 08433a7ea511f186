import type { Endpoint } from '@sycee/domain/api/endpoint';
import {
  type Decision,
  getWaitingCounts,
  MAX_NOTE_LENGTH,
  operatorError,
} from '@sycee/domain/api/operator';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { refresh, useMe } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { consoleWords } from '@/locales/console';
import { useErrorText, useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { FormField } from '../fields';
import { ErrorNotice, Notice } from '../Notice';
import { usePinPrompt } from '../pin/PinPrompt';
import { Sheet } from '../sheet/Sheet';
import { useSay } from '../Toasts';

interface Choice {
  label?: string;
  /** By default only a rejection needs one. Text is said in place of the usual reminder. */
  needsNote?: boolean | string;
  /** Asks for the PIN under these words, where a slip of the thumb would cost money. */
  pinSummary?: string;
}

interface DecisionSheetProps {
  title: string;
  /** The facts of the case. */
  children: ReactNode;
  /** The users whom the case is about. An operator among them may only read it. */
  partyIds?: string[];
  /** False leaves the button out. */
  approve?: Choice | false;
  reject?: Choice | false;
  noteLabel?: string;
  /** Says who will read the note. */
  noteHint?: string;
  onDecide(decision: Decision): Promise<unknown>;
  /** The queue's endpoints. They refresh after a refusal too, as a colleague may have decided. */
  refreshes: Endpoint[];
  onClose(): void;
}

export function DecisionSheet({
  approve = {},
  reject = {},
  onClose,
  ...props
}: DecisionSheetProps) {
  const t = useWords(consoleWords);
  const errorText = useErrorText();
  const say = useSay();
  const me = useMe();
  const { queryClient } = useServices();
  const { confirm } = usePinPrompt();
  const form = useForm({ defaultValues: { note: '' }, mode: 'onChange' });
  const deciding = useMutation({
    mutationFn: ({ pinSummary, ...decision }: Decision & Pick<Choice, 'pinSummary'>) =>
      pinSummary ? confirm(pinSummary, () => save(decision)) : save(decision),
  });

  async function save(decision: Decision): Promise<void> {
    await props
      .onDecide(decision)
      .finally(() => refresh(queryClient, [getWaitingCounts, ...props.refreshes]));
    onClose();
    say(t('decisionSaved'));
  }

  function button(decision: Decision['decision'], choice: Choice) {
    const { label = t(decision), needsNote = decision === 'reject', pinSummary } = choice;
    function press() {
      const note = form.getValues('note').trim();
      if (note || !needsNote) return deciding.mutate({ decision, note, pinSummary });
      const message = errorText(needsNote === true ? operatorError('note_required') : needsNote);
      form.setError('note', { message }, { shouldFocus: true });
    }
    return (
      <Button
        className="shrink grow"
        kind={decision === 'reject' ? 'danger' : 'primary'}
        label={label}
        needsConnection
        busy={deciding.isPending && deciding.variables.decision === decision}
        disabled={deciding.isPending && deciding.variables.decision !== decision}
        onPress={press}
      />
    );
  }

  const controls =
    me && props.partyIds?.includes(me.id) ? (
      <Notice tone="warn">{errorText(operatorError('own_case'))}</Notice>
    ) : (
      <>
        <ErrorNotice error={deciding.error} />
        <FormField
          control={form.control}
          name="note"
          label={props.noteLabel ?? t('note')}
          hint={props.noteHint}
          maxLength={MAX_NOTE_LENGTH}
        />
        <View className="flex-row gap-3">
          {reject && button('reject', reject)}
          {approve && button('approve', approve)}
        </View>
      </>
    );

  return (
    <Sheet title={props.title} onClose={onClose} footer={(approve || reject) && controls}>
      {props.children}
    </Sheet>
  );
}

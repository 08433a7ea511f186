import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { ConfirmSheet } from './sheet/ConfirmSheet';

/** Asks before a dirty form's screen is removed, and navigates back once the form is saved. */
export function LeaveGuard({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }) {
  const t = useWords();
  const navigation = useNavigation();
  const { back } = useNavigator();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) back();
  }, [isSaved, back]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      danger
      title={t('leaveTitle')}
      text={t('leaveText')}
      confirmLabel={t('leave')}
      cancelLabel={t('keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}

import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from './sheet.tsx';

/** Asks before a screen with unsaved changes is left. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}

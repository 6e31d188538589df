import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch, useAppSelector } from '../state/store.ts';
import { selectToast, toastDismissed } from '../state/toasts.ts';

const SHOWN_MS = { neutral: 5000, good: 2500, warning: 7000, bad: 7000 };

/** Reads each toast out, and takes it away in time unless it is urgent. */
export function ToastTimer(): null {
  const dispatch = useAppDispatch();
  const { id, message, tone, urgent } = useAppSelector(selectToast) ?? {};
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [id, message]);
  useEffect(() => {
    const timer = id && tone && !urgent ? setTimeout(() => dispatch(toastDismissed(id)), SHOWN_MS[tone]) : undefined;
    return () => clearTimeout(timer);
  }, [dispatch, id, tone, urgent]);
  return null;
}

import { describeFiring } from '@satlight/core/alerts';
import { useMutation } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { pushMessageSchema } from '@/domain/account/pushMessage';
import { refreshAlerts, useAlertArrivals } from '@/hooks/alerts/useAlerts';
import { useToast } from '@/hooks/useToast';
import { pushAdapter } from '@/services/pushAdapter';
import { selectAccount } from '@/store/slices/account';
import { format } from '@/utils/format';
import { switchPush } from '@/workflows/push';

const SHOWN_MS = 8000;

const PROBLEMS = {
  denied: 'Allow notifications for Satlight in your device’s settings, then try again.',
  failed: 'Notifications couldn’t be turned on. Check your connection and try again.',
};

const selectPushOn = (state) => Boolean(pushAdapter) && selectAccount(state).pushOn;

export const HAS_PUSH = Boolean(pushAdapter);

export function usePushSwitch() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: (on) => dispatch(switchPush(on)),
    onSuccess: (problem) => problem && showToast({ message: PROBLEMS[problem] }),
  });
  return { on: useSelector(selectPushOn), setOn: mutate };
}

function messageFor([newest, ...others]) {
  const { title, body } = describeFiring(newest, format);
  return { title, body: others.length > 0 ? `And ${others.length} more` : body, screen: '/alerts' };
}

/** The push message or alert to show now, if any. */
export function usePushMessage() {
  const on = useSelector(selectPushOn);
  const [message, setMessage] = useState(null);
  const isInInbox = usePathname() === '/alerts';
  useAlertArrivals((entries) => isInInbox || setMessage(messageFor(entries)));

  useEffect(() => {
    if (!on) return undefined;
    return pushAdapter.onMessage((received) => {
      const { data } = pushMessageSchema.safeParse(received);
      // An alert is shown from the inbox, and so only once, however often its push is repeated.
      if (data?.id && data.screen === '/alerts') refreshAlerts();
      else if (data) setMessage(data);
    });
  }, [on]);

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => setMessage(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return { message, dismiss: () => setMessage(null) };
}

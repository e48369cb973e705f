import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { pushMessageSchema } from '@/domain/account/pushMessage';
import { useToast } from '@/hooks/useToast';
import { pushAdapter } from '@/services/pushAdapter';
import { switchPush } from '@/workflows/push';
import { selectAccount } from '@/store/slices/account';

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

/** The push message to show now, if any. */
export function usePushMessage() {
  const on = useSelector(selectPushOn);
  const [message, setMessage] = useState(null);

  useEffect(() => {
    if (!on) return undefined;
    return pushAdapter.onMessage((received) => {
      const { data } = pushMessageSchema.safeParse(received);
      if (data) setMessage(data);
    });
  }, [on]);

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => setMessage(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return { message: on ? message : null, dismiss: () => setMessage(null) };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LENGTH, codeSchema, recipientSchema } from '@satlight/core/schemas/account';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { useClock } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { requestCode } from '@/services/accountApi';
import { offerClosed, selectAccount } from '@/store/slices/account';
import { haptics } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';
import { signIn } from '@/workflows/session';

import { useDeleteData } from './useAccount';

const RESEND_AFTER_SECONDS = 30;

/** What a sign-in is for. With `toDelete`, an address, it is to delete that account. */
export function useSignInErrand() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const offered = useSelector(selectAccount).toDelete;
  // Deleting wipes the device again, so the offer ends once the app is back in use.
  const [[toDelete, ...others]] = useState(useSettings().onboarded ? [] : offered);
  useEffect(
    () => toDelete && navigation.addListener('beforeRemove', () => dispatch(offerClosed(toDelete))),
    [dispatch, navigation, toDelete],
  );
  const { deleteData } = useDeleteData();
  const showToast = useToast();

  function welcome({ to }) {
    haptics.success();
    showToast({ message: `Signed in as ${to}` });
    goBack();
  }
  return { toDelete, onSignedIn: toDelete ? () => deleteData(others) : welcome };
}

/** Where to send a code. `onSent` gets the checked `{ channel, to }`. */
export function useRecipientForm(defaultValues, onSent) {
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(recipientSchema),
    defaultValues,
  });
  const { field, fieldState } = useController({ control, name: 'to' });
  const channel = useController({ control, name: 'channel' }).field.value;
  const [typed, setTyped] = useState({});
  const sending = useMutation({
    mutationFn: requestCode,
    onSuccess: (_reply, recipient) => onSent(recipient),
    onError: ({ message }) => setError('to', { message }),
  });

  return {
    channel,
    setChannel(next) {
      const all = { ...typed, [channel]: field.value };
      setTyped(all);
      reset({ channel: next, to: all[next] ?? '' });
    },
    to: field.value,
    setTo: field.onChange,
    error: fieldState.error?.message,
    busy: sending.isPending,
    submit: handleSubmit((recipient) => sending.isPending || sending.mutate(recipient)),
  };
}

/** The code that was sent to `recipient`. Its last digit submits it. */
export function useCodeForm(recipient, onSignedIn) {
  const dispatch = useDispatch();
  const [sentAt, setSentAt] = useState(Date.now);
  const { control, handleSubmit, setError, clearErrors, reset } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const onError = ({ message }) => setError('code', { message });
  const signingIn = useMutation({
    mutationFn: (code) => dispatch(signIn(recipient, code)),
    onError(error) {
      // A code that was refused makes way for the next. One that never got there can go again.
      if (error.status === 400) reset();
      onError(error);
    },
  });
  const resending = useMutation({
    mutationFn: () => requestCode(recipient),
    onError,
    onSuccess() {
      reset();
      setSentAt(Date.now());
    },
  });

  const onSuccess = () => onSignedIn(recipient);
  const submit = handleSubmit(({ code }) => signingIn.mutate(code, { onSuccess }));

  function setCode(text) {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    // What overflows the boxes, such as a pasted code, replaces what was in them.
    const kept = digits.length > CODE_LENGTH ? digits.replace(field.value, '') : digits;
    const code = kept.slice(0, CODE_LENGTH);
    if (signingIn.isPending || code === field.value) return;
    clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) submit();
  }

  return {
    code: field.value,
    setCode,
    error: fieldState.error?.message,
    busy: signingIn.isPending,
    submit,
    resend: () => resending.mutate(),
    resending: resending.isPending,
    secondsToResend: useClock((now) =>
      Math.max(0, RESEND_AFTER_SECONDS - Math.floor((now - sentAt) / 1000)),
    ),
  };
}

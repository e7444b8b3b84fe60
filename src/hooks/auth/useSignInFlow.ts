import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getFailureCode, type FailureCode } from '../../services/api/errors';
import {
  requestSession,
  type EmailCredential,
  type SessionRequest,
  type SignInCredential,
} from '../../services/auth/requestSession';

type SignInStep =
  | { name: 'method'; email?: string }
  | { name: 'code'; email: string; code?: string }
  | { name: 'createAccount'; credential: SignInCredential };

export interface SignInFlow {
  step: SignInStep;
  showStep: (step: SignInStep) => void;
  signIn: (request: SessionRequest, callbacks?: { onError: (error: unknown) => void }) => void;
  clearFailure: () => void;
  isPending: boolean;
  failureCode: FailureCode | null;
}

/** The steps up to a session. A `link` from the sign-in mail is verified at once. */
export function useSignInFlow(link: Partial<EmailCredential>): SignInFlow {
  const { client, sessionStore } = useRuntime();
  const { email, code } = link;
  const [step, setStep] = useState<SignInStep>(
    email && code ? { name: 'code', email, code } : { name: 'method', email },
  );
  const { mutate, reset, isPending, error } = useMutation({
    // A code works once.
    retry: false,
    meta: { isErrorHandled: true },
    mutationFn: (request: SessionRequest) => requestSession(client, request),
    onSuccess: (session) => sessionStore.getState().startSession(session),
    onError(failure, { credential }) {
      if (getFailureCode(failure) === 'account_not_found')
        setStep({ name: 'createAccount', credential });
    },
  });

  useEffect(() => {
    if (email && code) mutate({ credential: { email, code } });
  }, [email, code, mutate]);

  const failureCode = error && getFailureCode(error);
  return {
    step,
    showStep(nextStep) {
      reset();
      setStep(nextStep);
    },
    signIn: mutate,
    clearFailure() {
      if (error) reset();
    },
    isPending,
    failureCode: failureCode === 'account_not_found' ? null : failureCode,
  };
}

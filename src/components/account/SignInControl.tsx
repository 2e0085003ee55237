import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorMessage, ProgressMessage } from '@/components/ui/Messages';
import { formatCount } from '@/domain/text';
import type { AccountSwitch, SignInOutcome } from '@/lib/account/types';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useAccount } from '@/lib/hooks/useSelection';
import { useSubmission } from '@/lib/hooks/useSubmission';
import type { SignInButtonProps } from '@/lib/services/services';

const FAILURE_MESSAGES: Partial<Record<SignInOutcome['status'], string>> = {
  timeout: 'Signing in is taking too long. Nothing has changed. Check your signal and try again.',
  unreachable: 'Couldn’t sign in. Nothing has changed. Check your connection and try again.',
  refused: 'That sign-in wasn’t accepted. Nothing has changed.',
};

function formatSwitchMessage(
  { contactEmail, unsyncedCount }: AccountSwitch,
  currentEmail: string | null,
): string {
  if (contactEmail !== null && contactEmail === currentEmail) {
    return 'The account that these records belong to was deleted, and signing in made a new, empty one. Switching removes them from this phone, so export them first if you need them.';
  }
  const question =
    `You signed in as ${contactEmail ?? 'another account'}, but the records on this phone belong to ` +
    `${currentEmail ?? 'a different one'}. Switching signs that account out. No records move between the two.`;
  if (unsyncedCount === 0) return question;
  return `${question} Its ${formatCount(unsyncedCount, 'pending change')} will stay hidden here until it signs in again.`;
}

/** The platform's sign-in button, with the progress and the outcome of using it. */
export function SignInControl({ label }: Pick<SignInButtonProps, 'label'>): ReactNode {
  const { accountService, services } = useRuntime();
  const { SignInButton } = services.identity;
  const account = useAccount();
  const { submitOperation, isRunning, failureMessage } = useSubmission();
  const [outcome, setOutcome] = useState<SignInOutcome | null>(null);

  function startSignIn(): void {
    submitOperation(async () => {
      const result = await accountService.signIn();
      setOutcome(result);
      if (result.status === 'signedIn' && account?.isGuest) router.navigate('/backup');
    });
  }

  if (isRunning) return <ProgressMessage text="Signing in…" />;
  return (
    <>
      <ErrorMessage
        text={failureMessage ?? (outcome ? FAILURE_MESSAGES[outcome.status] : undefined)}
      />
      {outcome?.status === 'timeout' ? (
        <Button label="Try again" onPress={startSignIn} />
      ) : (
        <SignInButton label={label} onPress={startSignIn} />
      )}
      {outcome?.status === 'differentAccount' && (
        <ConfirmDialog
          title="That’s a different account"
          message={formatSwitchMessage(outcome, account?.contactEmail ?? null)}
          confirmLabel="Switch account"
          onConfirm={() => {
            setOutcome(null);
            submitOperation(() =>
              outcome.confirmSwitch().then(() => router.replace('/businesses')),
            );
          }}
          onCancel={() => {
            setOutcome(null);
            outcome.abandonSwitch();
          }}
        />
      )}
    </>
  );
}

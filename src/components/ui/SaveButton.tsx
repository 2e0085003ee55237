import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorMessage } from './Messages';

interface SaveButtonProps {
  label?: string;
  isDisabled: boolean;
  failureMessage: string | undefined;
  onPress: () => void;
}

/** A form's main button, under the reason that its last save failed. */
export function SaveButton({
  label = 'Save',
  failureMessage,
  ...props
}: SaveButtonProps): ReactNode {
  return (
    <>
      <ErrorMessage text={failureMessage} />
      <Button label={label} {...props} />
    </>
  );
}

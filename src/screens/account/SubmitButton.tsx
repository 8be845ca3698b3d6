import { Button, type ButtonVariant } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';

interface SubmitButtonProps {
  label: string;
  variant?: ButtonVariant;
  /** The result of `useAction(…, 'inline')`. */
  action: { isRunning: boolean; errorMessage: string | undefined };
  onPress(): void;
}

/** A form's main button with the server's refusal above it, where the keyboard cannot hide it. */
export function SubmitButton({ action, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {action.errorMessage ? <Notice tone="danger" message={action.errorMessage} /> : null}
      <Button {...buttonProps} size="large" isLoading={action.isRunning} />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeSchema } from '@marchante/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAction } from '../useAction';

const formSchema = z.object({ code: inviteCodeSchema });

export type InviteCodeForm = ReturnType<typeof useInviteCodeForm>;

export function useInviteCodeForm(redeemInvite: (code: string) => Promise<void>) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { code: '' },
  });
  const [isScanning, setIsScanning] = useState(false);
  const { run, isRunning, errorMessage } = useAction(redeemInvite, 'inline');

  /** Closes the camera, which hides the field and its error. */
  function submit(): void {
    setIsScanning(false);
    void handleSubmit(({ code }) => run(code))();
  }

  function submitScannedCode(text: string): void {
    setValue('code', text);
    submit();
  }

  return {
    control,
    isScanning,
    setIsScanning,
    redemption: { isRunning, errorMessage: isScanning ? undefined : errorMessage },
    submit,
    submitScannedCode,
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeSchema } from '@marchante/domain';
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
  const redemption = useAction(redeemInvite, 'inline');
  const submit = handleSubmit(({ code }) => redemption.run(code));

  function submitScannedCode(text: string): void {
    setValue('code', text);
    void submit();
  }
  return { control, redemption, submit, submitScannedCode };
}

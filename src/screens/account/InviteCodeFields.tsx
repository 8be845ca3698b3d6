import { Keyboard } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { FormTextField } from '@/components/molecules/FormTextField';
import type { InviteCodeForm } from '@/hooks/account/useInviteCodeForm';
import { useServices } from '@/hooks/appContext';
import { useTranslation } from '@/i18n/useTranslation';

import { CameraScanner } from '../shared/CameraScanner';

/** Takes an invite code from the keyboard or from its QR. */
export function InviteCodeFields({ form }: { form: InviteCodeForm }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { isScanning, setIsScanning } = form;

  function toggleScanning(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function handleScan(text: string): void {
    device.vibrate('scan');
    form.submitScannedCode(text);
  }

  return (
    <>
      {isScanning ? (
        <CameraScanner codeType="qr" onScan={handleScan} />
      ) : (
        <FormTextField
          control={form.control}
          name="code"
          label={t('account.join.code')}
          placeholder="XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={() => form.submit()}
        />
      )}
      <Button
        variant="secondary"
        icon={isScanning ? 'keyboard-outline' : 'qrcode-scan'}
        label={t(isScanning ? 'account.join.type' : 'account.join.scan')}
        onPress={toggleScanning}
      />
    </>
  );
}

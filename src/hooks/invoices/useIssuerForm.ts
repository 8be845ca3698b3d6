import { toBase64 } from '@exodus/bytes/base64.js';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  AppError,
  issuerDetailsSchema,
  MAX_SEAL_FILE_BYTE_COUNT,
  sealPasswordSchema,
} from '@marchante/domain';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../appContext';
import { useCallable } from '../useCallable';
import { useStoreProfile } from '../useDocuments';

const DEFAULT_SERIES = 'F';

const sealFileSchema = z
  .object({ name: z.string(), base64: z.string() })
  .refine((file) => file.name !== '', 'required');

const issuerFormSchema = z.object({
  details: issuerDetailsSchema,
  /** Null keeps the stored seal. */
  seal: z
    .object({ certificate: sealFileSchema, key: sealFileSchema, password: sealPasswordSchema })
    .nullable(),
});
export type IssuerFormValues = z.output<typeof issuerFormSchema>;
export type SealFileField = 'seal.certificate' | 'seal.key';

const BLANK_SEAL = {
  certificate: { name: '', base64: '' },
  key: { name: '', base64: '' },
  password: '',
};

export function useIssuerForm() {
  const { files } = useServices();
  const { issuer, rfc } = useStoreProfile();
  const saveIssuer = useCallable('saveIssuer').mutateAsync;
  const form = useForm({
    resolver: zodResolver(issuerFormSchema),
    mode: 'onTouched',
    defaultValues: {
      details: {
        rfc: issuer?.rfc ?? rfc ?? '',
        legalName: issuer?.legalName ?? '',
        taxRegime: issuer?.taxRegime ?? '',
        zip: issuer?.zip ?? '',
        series: issuer?.series ?? DEFAULT_SERIES,
      },
      seal: issuer ? null : BLANK_SEAL,
    },
  });
  const seal = useWatch({ control: form.control, name: 'seal' });

  return {
    form,
    isUploadingSeal: seal !== null,
    startSealUpload: () => form.setValue('seal', BLANK_SEAL),
    async pickSealFile(field: SealFileField) {
      const file = await files.pickFile();
      if (!file) return;
      if (file.byteCount > MAX_SEAL_FILE_BYTE_COUNT) throw new AppError('seal_file_too_large');
      const base64 = toBase64(await file.readBytes());
      form.setValue(
        field,
        { name: file.name, base64 },
        { shouldDirty: true, shouldValidate: true },
      );
    },
    saveValues: (values: IssuerFormValues) =>
      saveIssuer({
        details: values.details,
        seal: values.seal && {
          certificateBase64: values.seal.certificate.base64,
          keyBase64: values.seal.key.base64,
          password: values.seal.password,
        },
      }),
  };
}

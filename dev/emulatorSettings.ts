import type { PhoneSettings } from '@/services/createPhoneServices';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { getFunctionsUrl, PROJECT_ID, type Ports } from './ports';

export function getEmulatorSettings(host: string, ports: Ports): PhoneSettings {
  return {
    storefrontBaseUrl: `${getFunctionsUrl(host, ports)}/storefront`,
    legalUrls: {
      privacyNotice: 'https://marchante.test/privacidad',
      terms: 'https://marchante.test/terminos',
    },
    firebase: {
      options: { apiKey: 'emulator', projectId: PROJECT_ID },
      configureClients({ auth, firestore, liteFirestore, functions }) {
        connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
        connectFirestoreEmulator(firestore, host, ports.firestore);
        connectLiteFirestoreEmulator(liteFirestore, host, ports.firestore);
        connectFunctionsEmulator(functions, host, ports.functions);
      },
    },
  };
}

import { setGlobalOptions } from 'firebase-functions/options';

setGlobalOptions({ region: 'us-central1', memory: '512MiB' });

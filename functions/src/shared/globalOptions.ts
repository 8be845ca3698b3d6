import { setGlobalOptions } from 'firebase-functions/options';

// `maxInstances` is per function, and bounds the bill. A new project's quota refuses the default of 100.
setGlobalOptions({ region: 'us-central1', memory: '512MiB', maxInstances: 10 });

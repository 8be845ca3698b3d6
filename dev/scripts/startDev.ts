// Starts the emulators, the fake providers and Metro, and seeds the demo shops on the first run.
// Usage: startDev.ts [--lan] [options of `expo start`]
import type { Role } from '@marchante/domain';

import { getPorts } from '../ports';
import { startEmulators } from './emulators';
import { runWithChildren, startProcess, waitForExit } from './processes';
import {
  connectTestTerminal,
  getMercadoPagoUrl,
} from '../providers/mercadoPago/connectTestTerminal';
import { buildProduceStand } from '../seed/demoProduceStand';
import { buildShoeShop } from '../seed/demoShoeShop';
import { buildDemoStore } from '../seed/demoStore';
import { connectAdmin, publishStore, TEST_PASSWORD } from '../seed/publishStore';
import { publishStorefront } from '../seed/publishStorefront';

const DEMO_EMAILS: Record<Role, string> = {
  owner: 'dueno@marchante.test',
  cashier: 'cajero@marchante.test',
  stock: 'almacen@marchante.test',
};

/** Each has only an owner. */
const SMALL_SHOPS = [
  {
    title: 'Produce stand (Free)',
    email: 'fruteria@marchante.test',
    buildStore: buildProduceStand,
  },
  { title: 'Shoe shop (Basic)', email: 'zapateria@marchante.test', buildStore: buildShoeShop },
];

const ports = getPorts(0);

// The servers have no authentication, so only `--lan` lets another device reach them.
const isLan = process.argv.includes('--lan');
const metroOptions = process.argv.slice(2).filter((option) => option !== '--lan');

const NETWORK_MESSAGE = isLan
  ? 'Open to your network, without authentication: anyone on it can read and change the demo data.'
  : 'Only this computer can connect. For a phone on your network, run: npm run dev -- --lan';

async function hasAccount(email: string): Promise<boolean> {
  return (await connectAdmin(ports).auth.getUsers([{ email }])).users.length > 0;
}

async function seedGrocery(): Promise<void> {
  if (await hasAccount(DEMO_EMAILS.owner)) return;
  console.log('Seeding: Grocery (Pro)…');
  const store = buildDemoStore(Date.now());
  await publishStorefront(store, ports);
  await publishStore(
    store,
    ports,
    (memberId) => DEMO_EMAILS[store.requireDocument('members', memberId).role],
  );
  await connectTestTerminal(store.storeId, ports);
}

async function seedSmallShops(): Promise<void> {
  for (const { title, email, buildStore } of SMALL_SHOPS) {
    if (await hasAccount(email)) continue;
    console.log(`Seeding: ${title}…`);
    await publishStore(buildStore(Date.now()), ports, () => email);
  }
}

runWithChildren(async (onSpawn) => {
  console.log('Starting the Firebase emulators (log: emulators.log)…');
  await startEmulators({
    host: isLan ? '0.0.0.0' : '127.0.0.1',
    ports,
    logFile: 'emulators.log',
    dataDirectory: '.emulator-data',
    onSpawn,
  });
  await seedGrocery();
  await seedSmallShops();
  console.log(`\nDemo logins, all with the password ${TEST_PASSWORD}`);
  console.log(`  Grocery (Pro): ${Object.values(DEMO_EMAILS).join(', ')}`);
  for (const { title, email } of SMALL_SHOPS) console.log(`  ${title}: ${email}`);
  console.log(`Fake card terminal: ${getMercadoPagoUrl(ports)}/`);
  console.log(`Browser preview: http://localhost:${ports.metro}`);
  console.log(`${NETWORK_MESSAGE}\n`);

  const metro = startProcess('expo', [
    'start',
    'dev',
    '--dev-client',
    '--port',
    String(ports.metro),
    isLan ? '--lan' : '--localhost',
    ...metroOptions,
  ]);
  onSpawn(metro);
  return waitForExit(metro);
});

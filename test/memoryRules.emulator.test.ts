// Sends the same requests to the memory backend and to the emulators, and compares what each refuses.
import { randomUUID } from 'node:crypto';

import { buildStatusFields, COLLECTION_NAMES } from '@marchante/domain';
import { setLogLevel } from 'firebase/firestore/lite';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { createEmulatorPhone, publishTestStore } from './emulatorPhone';
import { MemoryServer } from './MemoryServer';
import { getErrorCode, updateServerDocument } from './teamStore';
import { TestPhone } from './TestPhone';

// The SDK logs each refused request.
setLogLevel('silent');

function listRequests(store, memberId, { ownShiftId, otherShiftId }) {
  const ownFilter = ['memberId', '==', memberId];
  const queryShifts = (ids) => (backend) =>
    backend.queryDocuments({ collection: 'shifts', filters: [ownFilter, ['id', 'in', ids]] });
  const sendUpload = (authorId) => (backend) =>
    backend.sendUpload(randomUUID(), { authorId, itemsJson: '[]' });
  const collectionRequests = COLLECTION_NAMES.flatMap((collection) => [
    [`list ${collection}`, (backend) => backend.queryDocuments({ collection })],
    [
      `list own ${collection}`,
      (backend) => backend.queryDocuments({ collection, filters: [ownFilter] }),
    ],
    [`get missing ${collection}`, (backend) => backend.getDocument(collection, 'missing')],
  ]);
  return Object.entries({
    ...Object.fromEntries(collectionRequests),
    'own shift by id': queryShifts([ownShiftId]),
    "another member's shift by id": queryShifts([ownShiftId, otherShiftId]),
    'missing shift by id': queryShifts([ownShiftId, 'missing']),
    'get own member': (backend) => backend.getDocument('members', memberId),
    'own upload': sendUpload(memberId),
    "another member's upload": sendUpload(randomUUID()),
    'missing upload': (backend) => backend.getUploadResult('missing'),
    'register phone': (backend) =>
      backend.callFunction('registerPhone', { phoneId: store.phoneId }),
  });
}

async function collectRefusals(phone, requests) {
  const refusals = {};
  for (const [name, request] of requests)
    refusals[name] = await getErrorCode(request(phone.backend));
  return refusals;
}

test.each([
  ['an owner', 'owner', {}],
  ['a cashier', 'cashier', {}],
  ['a stock clerk', 'stock', {}],
  ['a cashier with an outdated token', 'cashier', { claimsVersion: 2 }],
  ['a deactivated cashier', 'cashier', buildStatusFields('uploadOnly', Date.now())],
  ['a blocked cashier', 'cashier', buildStatusFields('blocked', Date.now())],
])('both backends refuse the same requests of %s', async (_name, role, laterFields) => {
  const store = new MemoryStore();
  const memberId = role === 'owner' ? store.ownerId : store.addMember(role);
  const shiftIds = {
    ownShiftId: store.openShift(0, { authorId: memberId }),
    otherShiftId: store.openShift(0, { authorId: store.addMember('cashier') }),
  };
  await publishTestStore(store);
  const emulatorPhone = await createEmulatorPhone().signIn(memberId);
  const memoryPhone = await new TestPhone(new MemoryServer(store)).signIn(memberId);
  // A running workspace would refresh its token after the edit.
  await Promise.all([emulatorPhone.workspace.close(), memoryPhone.workspace.close()]);
  store.setDocument('members', memberId, laterFields);
  await updateServerDocument(store, `members/${memberId}`, { version: 2, ...laterFields });

  const requests = listRequests(store, memberId, shiftIds);
  expect(await collectRefusals(memoryPhone, requests)).toEqual(
    await collectRefusals(emulatorPhone, requests),
  );
});

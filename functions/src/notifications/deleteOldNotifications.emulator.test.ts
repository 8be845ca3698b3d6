import { DAY_MS } from '@marchante/domain';
import { functions, getReference } from '@test/inProcessFunctions';

/** As format 1 stored it, with no expiry. */
async function addNotification(storeId, ageDayCount) {
  const reference = getReference({ storeId }, 'notifications', `age-${ageDayCount}`);
  await reference.set({
    memberId: 'owner',
    updatedAt: new Date(Date.now() - ageDayCount * DAY_MS),
  });
  return reference;
}

test('deletes the notifications of every store that are over 7 days old', async () => {
  const references = [
    await addNotification('first', 6),
    await addNotification('first', 8),
    await addNotification('second', 400),
  ];

  await functions.deleteOldNotifications.run();

  const snapshots = await Promise.all(references.map((reference) => reference.get()));
  expect(snapshots.map((snapshot) => snapshot.exists)).toEqual([true, false, false]);
});

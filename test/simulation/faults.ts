import { DAY_MS } from '@marchante/domain';

// Each fault is `(simulation, phone) => Promise`, and changes the phone's environment.

const CLOCK_OFFSETS_MS = [0, 0, -DAY_MS, -7 * 365 * DAY_MS, 365 * DAY_MS];
const REVOCABLE_PERMISSIONS = ['processReturns', 'manageInventory', 'managePurchasing', 'sell'];

async function switchMember({ random, eventNames }, phone) {
  const { session, activateMember } = phone.sessionStore.getState();
  const { id } = random.pickValue(session.enrolments);
  if (id !== session.activeMemberId) eventNames.add('memberSwitch');
  await activateMember(id);
}

async function jumpClock({ random, eventNames }, phone) {
  phone.clockOffsetMs = random.pickValue(CLOCK_OFFSETS_MS);
  eventNames.add('clockJump');
  if (random.getInteger(2) === 0) await phone.restart();
}

/** Gives a member of staff all of their permissions, or all but one. */
async function changePermissions({ random, store, staffPermissions, eventNames }) {
  const [memberId, permissions] = random.pickValue([...staffPermissions]);
  const revoked = random.getInteger(3) > 0 && random.pickValue(REVOCABLE_PERMISSIONS);
  store.setDocument('members', memberId, {
    permissions: permissions.filter((permission) => permission !== revoked),
    claimsVersion: store.getDocument('members', memberId).claimsVersion + 1,
  });
  eventNames.add('permissionChange');
}

/** Toggles whether the phone's storage is full. */
async function toggleQuota({ random, eventNames }, { storage }) {
  storage.quota = storage.quota < Infinity ? Infinity : storage.getSize() + random.getInteger(3000);
  eventNames.add('storageQuota');
}

export const FAULTS = [switchMember, switchMember, jumpClock, changePermissions, toggleQuota];

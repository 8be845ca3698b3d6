import { buildStatusFields } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { MemoryServer } from './MemoryServer';
import { submitSale } from './phoneActions';
import { TestPhone } from './TestPhone';

export const OWNER_PIN = '1111';
export const CASHIER_PIN = '2222';

/** A store with a cashier and one phone, and what the owner can do to their access from another phone. */
export function createAccountShop() {
  const store = new MemoryStore();
  const product = store.addProduct({ priceCents: 1000, costCents: 735, stockMilli: 10_000 });
  const cashierId = store.addMember('cashier');
  const server = new MemoryServer(store);
  const phone = new TestPhone(server);

  // Staff join by code, so they have no e-mail.
  const { auth } = phone.services;
  const { refreshIdentity } = auth;
  auth.refreshIdentity = async (connectionId) => {
    const identity = await refreshIdentity(connectionId);
    return identity.userId === cashierId ? { ...identity, email: null } : identity;
  };

  const getNextVersion = (memberId) => store.getDocument('members', memberId).claimsVersion + 1;

  function setStatus(memberId, status) {
    store.setDocument('members', memberId, {
      ...buildStatusFields(status, Date.now()),
      claimsVersion: getNextVersion(memberId),
    });
  }

  return {
    store,
    server,
    phone,
    cashierId,
    setStatus,

    closeSessions(memberId) {
      const claimsVersion = getNextVersion(memberId);
      phone.refuseTokens(memberId);
      store.setDocument('members', memberId, { claimsVersion, minClaimsVersion: claimsVersion });
    },

    deleteStore() {
      server.callables.getAccountStatus = () => ({ status: 'storeDeleted' });
      for (const { id } of store.getDocuments('members')) {
        phone.refuseTokens(id);
        setStatus(id, 'blocked');
      }
    },

    /** Enrols the owner and then the cashier, who stays active. */
    async sharePhone() {
      await phone.signIn(store.ownerId);
      await phone.sessionStore.getState().savePin(OWNER_PIN);
      await phone.signIn(cashierId);
      await phone.sessionStore.getState().savePin(CASHIER_PIN);
    },

    /** Disconnects the phone, and queues a shift and a sale. Returns the sale's id. */
    sellOffline() {
      phone.setConnected(false);
      return submitSale(phone, { lines: [{ product }] });
    },
  };
}

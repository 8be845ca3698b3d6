import type { Workspace } from '../Workspace';
import type { StoredSession } from './storedSession';

/** Every method rejects with an AppError. Only `enrolMember` needs a connection. */
export interface SessionState {
  session: StoredSession | undefined;
  /** The active member's workspace. Undefined while nobody is signed in, and after it failed to load. */
  workspace: Workspace | undefined;
  /** Opens the stored session, at launch or after its workspace failed to load. */
  restoreSession(): Promise<void>;
  /**
   * Enrols the user who just signed in on `connectionId`, and makes them the active member. For a member
   * who is already enrolled it replaces the connection, and their queued items upload through the new one.
   */
  enrolMember(connectionId: string, options?: { requiresNewPin: boolean }): Promise<void>;
  /** Unlocks the phone for `memberId`. The caller has verified their PIN. */
  activateMember(memberId: string): Promise<void>;
  lockPhone(): Promise<void>;
  /** Locks a phone with several members, as a launch does. */
  lockSharedPhone(): void;
  /** Sets the active member's PIN. */
  savePin(pin: string): Promise<void>;
  verifyPin(memberId: string, pin: string): Promise<void>;
  /** Removes a member and their data from the phone. Refuses while they have items that can upload. */
  signOut(memberId: string): Promise<void>;
  /** Removes every member and all data of a store that was deleted, outbox included. */
  removeStore(): Promise<void>;
}

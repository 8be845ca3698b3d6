import { waitIfNearMidnight } from './waitIfNearMidnight';

// The first call of each emulated function starts a process.
jest.setTimeout(180_000);
beforeEach(waitIfNearMidnight);

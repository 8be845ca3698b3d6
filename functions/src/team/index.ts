export { inviteMember, reinviteMember, revokeInvite } from './invites';
export { setMemberStatus, updateMember } from './members';
export { redeemInvite } from './redeemInvite';
export { updateReviewFlag } from './updateReviewFlag';

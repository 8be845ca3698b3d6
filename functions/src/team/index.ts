export { inviteMember, reinviteMember, revokeInvite } from './invites';
export { revokeMemberSessions, setMemberStatus, updateMember } from './members';
export { redeemInvite } from './redeemInvite';
export { updateReviewFlag } from './updateReviewFlag';

import { useDocuments } from './useDocuments';

/** Returns a lookup of display names by member id. It gives an empty name until the member has downloaded. */
export function useMemberNames(): (memberId: string) => string {
  const members = useDocuments('members');
  return (memberId) => members.find((member) => member.id === memberId)?.displayName ?? '';
}

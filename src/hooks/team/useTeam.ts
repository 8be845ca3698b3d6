import { countSeats, getInviteStatus, hasFreeSeat, PLANS } from '@marchante/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useWorkspace } from '../appContext';
import { useDocumentQuery } from '../useDocumentQuery';
import { useDocuments, useStoreProfile } from '../useDocuments';

/** Resolves once the mounted invite queries hold the server's current documents. */
export function useInviteRefresh() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: ['documents', 'invites'] }),
    [queryClient],
  );
}

/** The latest invites. They refresh when one is redeemed. */
export function useInvites() {
  const workspace = useWorkspace();
  const refreshInvites = useInviteRefresh();

  useEffect(() => {
    const refresh = () => void refreshInvites();
    return workspace.listenToChanges(
      { collection: 'invites', filters: [], sinceMs: workspace.clock.getTimeMs() },
      { onNext: refresh, onError: refresh },
    );
  }, [workspace, refreshInvites]);

  return useDocumentQuery(
    { collection: 'invites', orderBy: ['expiresAtMs', 'desc'] },
    { pageSize: 100 },
  );
}

export function useTeam() {
  const nowMs = useWorkspace().clock.getTimeMs();
  const { plan } = useStoreProfile();
  const members = [...useDocuments('members')].sort(
    (first, second) =>
      Number(second.role === 'owner') - Number(first.role === 'owner') ||
      first.displayName.localeCompare(second.displayName),
  );
  const invites = useInvites();
  const seatCount = countSeats({ members, invites: invites.documents }, nowMs);
  return {
    activeMembers: members.filter((member) => member.active),
    inactiveMembers: members.filter((member) => !member.active),
    pendingInvites: invites.documents.filter(
      (invite) => getInviteStatus(invite, nowMs) === 'pending',
    ),
    invitesError: invites.error,
    refetchInvites: invites.retry,
    seatCount,
    seatLimit: PLANS[plan].memberLimit,
    canAddMember: hasFreeSeat(plan, seatCount),
  };
}

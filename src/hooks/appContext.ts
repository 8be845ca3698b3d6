import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { SessionState } from '@/store/account/sessionStore';
import type { AppRuntime } from '@/store/appRuntime';
import type { FeedbackStore } from '@/store/feedbackStore';
import type { PreferencesState } from '@/store/preferencesStore';
import type { Workspace } from '@/store/Workspace';

export interface AppContextValue extends AppRuntime {
  feedbackStore: FeedbackStore;
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);
export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) throw new Error('useAppContext must be called under App');
  return context;
}

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace must be called while a member is signed in');
  return workspace;
}

export const useServices = () => useAppContext().services;

export function useSession<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useAppContext().sessionStore, select);
}

export function usePreferences<Selection>(
  select: (state: PreferencesState) => Selection,
): Selection {
  return useStore(useAppContext().preferencesStore, select);
}

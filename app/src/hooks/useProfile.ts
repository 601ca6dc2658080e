import type { User } from '@primed/domain';
import { createContext, use } from 'react';

export const ProfileContext = createContext<User | null>(null);

/** Returns the cached profile with pending edits applied. Edit it with `useLocalMutation(queueProfileUpdate)`. */
export function useProfile(): User {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside ProfileContext');
  return profile;
}

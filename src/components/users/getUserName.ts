import type { UserRead } from '../../api/schema';

/** Someone who only tried to sign in has no name yet. */
export function getUserName(user: UserRead): string {
  return user.name || user.email;
}

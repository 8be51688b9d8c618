import { v5 } from 'uuid';

/** The id of whatever one person's request makes. Every path and every retry derives the same one. */
export function idOfRequest(userId: string, requestId: string): string {
  return v5(requestId, userId);
}

/** The addresses are given because rows that name a person only by address cannot be found afterwards. */
export interface DeletedAccount {
  userId: string;
  phone: string | null;
  email: string | null;
}

declare module '../platform/hooks' {
  interface HookPayloads {
    /** Runs once the memberships and sign-ins have ended, and before any row is erased. */
    accountDeleting: DeletedAccount;
  }
}

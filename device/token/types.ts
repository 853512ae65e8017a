/** A token is stored with its account's id, so that it is never sent with another account's rows. */
export interface StoredToken {
  accountId: string;
  token: string;
}

export interface SystemActions {
  /** `copied` is the answer where there is no share sheet. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  /** Opens the page where the user grants this app's permissions. */
  openSettings(): Promise<void>;
}

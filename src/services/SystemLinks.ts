export interface SystemLinks {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system's Settings. */
  openSettings(): Promise<void>;
}

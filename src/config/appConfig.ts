/** Build-time settings. The entry point supplies them. */
export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  supportEmail: string;
}

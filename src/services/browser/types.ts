export interface BrowserService {
  /** Opens a provider's page. Resolves when the page redirects to the app or the user closes it. */
  openSession(url: string): Promise<void>;
}

import type { ExternalFile } from './FilePicker';

/** Files that another app opens with this app, such as a tapped mail attachment. */
export interface IncomingFiles {
  /**
   * Reports each file once, including one that arrived before `handler` was registered.
   * Returns the function that unsubscribes.
   */
  onFile(handler: (file: ExternalFile) => void): () => void;
}

/** Receives the text that other apps send through the system's share sheet. */
export interface ShareReceiver {
  /** Calls `onText` once for each share, including one that launched the app. Returns the unsubscriber. */
  subscribeToText(onText: (text: string) => void): () => void;
}

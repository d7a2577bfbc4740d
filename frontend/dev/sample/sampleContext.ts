export interface SampleContext {
  /** The preview's query string, which can set the size of each feature's sample. */
  searchParams: URLSearchParams;
  apiUrl: string;
}

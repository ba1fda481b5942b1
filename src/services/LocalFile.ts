/** A file on this phone. `uri` can be given to `Image` and to any other service. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

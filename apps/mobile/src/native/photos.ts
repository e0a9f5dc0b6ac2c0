export interface PickedPhoto {
  /** A temporary file, which the system can delete at any time. */
  uri: string;
}

/** Both methods resolve with an empty array when the user cancels. */
export interface ImagePicker {
  capturePhoto: () => Promise<PickedPhoto[]>;
  pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
}

interface PhotoInfo {
  sizeBytes: number;
  /** Lower-case hexadecimal. */
  sha256: string;
}

/** One user's durable photo files, by media id. */
export interface PhotoStore {
  importPhoto: (mediaId: string, photo: PickedPhoto) => Promise<PhotoInfo>;
  /** Rejects, and stores nothing, unless the response is a complete 200. */
  downloadPhoto: (mediaId: string, url: string, headers: Record<string, string>) => Promise<void>;
  /** Resolves with a URI for `<Image>`, or null when the photo is not stored. */
  getPhotoUri: (mediaId: string) => Promise<string | null>;
  appendPhoto: (form: FormData, fieldName: string, mediaId: string) => Promise<void>;
  listMediaIds: () => Promise<string[]>;
  /** Resolves if the photo is not stored. */
  deletePhoto: (mediaId: string) => Promise<void>;
  /** Ends the store's use: an import or a download that finishes later rejects. */
  deleteAllPhotos: () => Promise<void>;
}

/** JSON-serializable, so that a draft can store it. */
export interface LocalImage {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** Picked files outlive a restart until `deleteImage` removes them. */
export interface ImagePickerGateway {
  /** Resolves to an empty list when the member cancels. */
  pickImages(maxCount: number): Promise<LocalImage[]>;
  /** Opens the front camera. Resolves to null when the member cancels. */
  takeSelfie(): Promise<LocalImage | null>;
  /** Appends the image's bytes to `form` under `fieldName`. */
  appendImage(
    form: FormData,
    fieldName: string,
    image: LocalImage,
  ): Promise<void>;
  /** Idempotent for a file that no longer exists. */
  deleteImage(image: LocalImage): Promise<void>;
}

export interface ClipboardGateway {
  copyText(text: string): void;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface ShareSheetGateway {
  shareText(text: string): Promise<void>;
  /** Resolves to false when the member cancels. */
  saveFile(file: TextFile): Promise<boolean>;
}

export interface TextRecognition {
  /** Recognizes on the device. Returns one line of text per line in the photo, or '' when there is none. */
  recognizeText(photoUri: string): Promise<string>;
}

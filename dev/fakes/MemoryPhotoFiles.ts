import type { PhotoFileAdapter } from '../../frontend/src/device/photoFiles';

export class MemoryPhotoFiles implements PhotoFileAdapter {
  readonly blobsByPhotoId = new Map<string, Blob>();

  async savePhoto(photoId: string, temporaryUri: string): Promise<void> {
    this.blobsByPhotoId.set(
      photoId,
      new Blob([temporaryUri], { type: 'image/jpeg' }),
    );
  }

  hasPhoto(photoId: string): boolean {
    return this.blobsByPhotoId.has(photoId);
  }

  getPhotoUri(photoId: string): string {
    return `file:///documents/photos/${photoId}.jpg`;
  }

  deletePhoto(photoId: string): void {
    this.blobsByPhotoId.delete(photoId);
  }

  listPhotoIds(): string[] {
    return [...this.blobsByPhotoId.keys()];
  }

  appendPhoto(formData: FormData, fieldName: string, photoId: string): void {
    const blob = this.blobsByPhotoId.get(photoId);
    if (!blob) {
      throw new Error(`No file is stored for photoId ${photoId}`);
    }
    formData.append(fieldName, blob, `${photoId}.jpg`);
  }
}

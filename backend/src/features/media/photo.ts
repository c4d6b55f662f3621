import { writeFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS, PHOTO_EDGE, type Upload } from '@pickup/core/api/media';
import { blameFile, tooLarge } from './faults';

/** Writes an upright, smaller JPEG. Only pixels are carried over, so the location is gone. */
export async function cleanPhoto(source: string, target: string): Promise<Omit<Upload, 'url'>> {
  const { default: sharp } = await import('sharp');
  // No file is read twice, so the cache would only hold memory and deleted files open.
  sharp.cache(false);
  try {
    const photo = sharp(source, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await photo.metadata();
    if (width * height > MAX_PHOTO_PIXELS)
      throw tooLarge(`A photo can be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
    const { data, info } = await photo
      .autoOrient()
      .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten()
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
    await writeFile(target, data);
    return { kind: 'photo', width: info.width, height: info.height, seconds: null };
  } catch (error) {
    throw blameFile(error, 'That photo is damaged and cannot be read.');
  }
}

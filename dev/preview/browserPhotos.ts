import {PHOTO_SIDE} from '../../models/products/mediaStore';
import type {PhotoOutcome, PhotoSource} from '../../src/ports/photos';
import {chooseFile} from './chooseFile';

async function centreSquareOf(file: File): Promise<PhotoOutcome> {
  const image = await createImageBitmap(file);
  const crop = Math.min(image.width, image.height);
  const side = Math.min(crop, PHOTO_SIDE);
  const canvas = new OffscreenCanvas(side, side);
  const brush = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, side, side);
  brush.drawImage(
    image,
    (image.width - crop) / 2,
    (image.height - crop) / 2,
    crop,
    crop,
    0,
    0,
    side,
    side,
  );
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
  return {
    status: 'picked',
    photo: {
      uri: URL.createObjectURL(jpeg),
      mimeType: jpeg.type,
      bytes: jpeg.size,
    },
  };
}

export const browserPhotos: PhotoSource = {
  async pick(origin) {
    const file = await chooseFile({
      accept: 'image/*',
      ...(origin === 'camera' && {capture: 'environment'}),
    });
    return file
      ? centreSquareOf(file).catch(() => ({status: 'unreadable'}))
      : {status: 'cancelled'};
  },
};

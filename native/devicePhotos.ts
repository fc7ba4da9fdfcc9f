import {Platform} from 'react-native';
import CropPicker from 'react-native-image-crop-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {PHOTO_SIDE} from '../models/products/mediaStore';
import type {
  CropWords,
  PhotoOrigin,
  PhotoOutcome,
  PhotoSource,
  PickedPhoto,
} from '../src/ports/photos';
import {lightTheme} from '../src/theme/theme';
import {errorCodeOf} from './errorCode';

/** Leaves room to zoom in, and keeps a huge photo from filling the memory. */
const UNCROPPED_SIDE = 3 * PHOTO_SIDE;

const GALLERY_CLOSING_MS = 700;

async function crop(uri: string, words: CropWords): Promise<PickedPhoto> {
  const {primaryFill, onFill} = lightTheme.colors;
  const {path, mime, size} = await CropPicker.openCropper({
    path: uri,
    mediaType: 'photo',
    width: PHOTO_SIDE,
    height: PHOTO_SIDE,
    compressImageQuality: 0.8,
    cropperToolbarTitle: words.title,
    cropperChooseText: words.confirm,
    cropperCancelText: words.cancel,
    cropperToolbarColor: primaryFill,
    cropperToolbarWidgetColor: onFill,
    cropperStatusBarLight: false,
  });
  // Android answers with a URI, and iOS with a bare path.
  return {uri: path.replace(/^\//, 'file:///'), mimeType: mime, bytes: size};
}

async function pickAndCrop(
  origin: PhotoOrigin,
  words: CropWords,
): Promise<PhotoOutcome> {
  // Unchecked, a refused camera opens as a black screen. The gallery and
  // Android's camera are the system's own apps, and need no permission.
  if (Platform.OS === 'ios' && origin === 'camera') {
    const answer = await request(PERMISSIONS.IOS.CAMERA);
    if (answer !== RESULTS.GRANTED) {
      return {status: answer === RESULTS.UNAVAILABLE ? 'noCamera' : 'refused'};
    }
  }

  const launch = origin === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, assets} = await launch({
    mediaType: 'photo',
    maxWidth: UNCROPPED_SIDE,
    maxHeight: UNCROPPED_SIDE,
    assetRepresentationMode: 'compatible',
  });
  const uri = assets?.[0]?.uri;
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (!uri) {
    return failureOf(errorCode);
  }

  // iOS answers while its gallery is still closing, and drops a screen that
  // opens meanwhile. No event says when it has closed.
  if (Platform.OS === 'ios' && origin === 'gallery') {
    await new Promise(resolve => setTimeout(resolve, GALLERY_CLOSING_MS));
  }
  return {status: 'picked', photo: await crop(uri, words)};
}

function failureOf(code: unknown): PhotoOutcome {
  switch (code) {
    case 'E_PICKER_CANCELLED':
      return {status: 'cancelled'};
    case 'permission':
    case 'E_NO_LIBRARY_PERMISSION':
      return {status: 'refused'};
    case 'camera_unavailable':
      return {status: 'noCamera'};
    default:
      return {status: 'unreadable'};
  }
}

export const devicePhotos: PhotoSource = {
  pick: (origin, words) =>
    pickAndCrop(origin, words).catch(error => failureOf(errorCodeOf(error))),
};

import {Platform} from 'react-native';
import CropPicker from 'react-native-image-crop-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {PHOTO_SIDE} from '../../models/products/mediaStore';
import {devicePhotos} from '../../native/devicePhotos';
import {nativeError} from './support/nativeError';

const WORDS = {title: 'Recortar', confirm: 'Usar', cancel: 'Cancelar'};
const LAUNCHERS = {camera: launchCamera, gallery: launchImageLibrary};
const onIos = Platform.OS === 'ios';

async function pick(origin) {
  const outcome = devicePhotos.pick(origin, WORDS);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  request.mockReset().mockResolvedValue('granted');
  for (const [origin, launch] of Object.entries(LAUNCHERS)) {
    launch
      .mockReset()
      .mockResolvedValue({assets: [{uri: `file:///${origin}`}]});
  }
  CropPicker.openCropper.mockReset().mockResolvedValue({
    path: onIos ? '/cache/square.jpg' : 'file:///cache/square.jpg',
    mime: 'image/jpeg',
    size: 90_000,
  });
});
afterEach(() => jest.useRealTimers());

describe.each(['camera', 'gallery'])('the %s', origin => {
  test("gives a square JPEG, cropped in the user's language", async () => {
    expect(await pick(origin)).toEqual({
      status: 'picked',
      photo: {
        uri: 'file:///cache/square.jpg',
        mimeType: 'image/jpeg',
        bytes: 90_000,
      },
    });
    expect(CropPicker.openCropper.mock.lastCall[0]).toMatchObject({
      path: `file:///${origin}`,
      width: PHOTO_SIDE,
      height: PHOTO_SIDE,
      cropperToolbarTitle: 'Recortar',
      cropperChooseText: 'Usar',
      cropperCancelText: 'Cancelar',
    });
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'refused'],
    [{errorCode: 'camera_unavailable'}, 'noCamera'],
    [{errorCode: 'others'}, 'unreadable'],
    [{assets: []}, 'unreadable'],
  ])('answering %j ends as %s', async (answer, status) => {
    LAUNCHERS[origin].mockResolvedValue(answer);
    expect(await pick(origin)).toEqual({status});
    expect(CropPicker.openCropper).not.toHaveBeenCalled();
  });
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'refused'],
  ['E_NO_IMAGE_DATA_FOUND', 'unreadable'],
])("the cropper's %s ends as %s", async (code, status) => {
  CropPicker.openCropper.mockRejectedValue(nativeError(code));
  expect(await pick('gallery')).toEqual({status});
});

test('only the camera on iOS depends on a permission', async () => {
  request.mockResolvedValue('blocked');
  expect((await pick('gallery')).status).toBe('picked');
  expect((await pick('camera')).status).toBe(onIos ? 'refused' : 'picked');
  expect(launchCamera).toHaveBeenCalledTimes(onIos ? 0 : 1);
});

test('on iOS the cropper waits for the gallery to close', async () => {
  const outcome = devicePhotos.pick('gallery', WORDS);
  await jest.advanceTimersByTimeAsync(500);
  expect(CropPicker.openCropper).toHaveBeenCalledTimes(onIos ? 0 : 1);
  await jest.runAllTimersAsync();
  expect((await outcome).status).toBe('picked');
});

import {GOOGLE_MAPS_API_KEY} from '@env';
import {Platform} from 'react-native';
import {DeviceDayPicker} from './DeviceDayPicker';
import {deviceFiles} from './deviceFiles';
import {deviceLocation} from './deviceLocation';
import {DeviceMap} from './DeviceMap';
import {devicePhotos} from './devicePhotos';
import {deviceSystem} from './deviceSystem';

// iOS draws Apple's map, which takes no key.
const hasMap = Platform.OS === 'ios' || Boolean(GOOGLE_MAPS_API_KEY);

export const deviceServices = {
  MapSurface: hasMap ? DeviceMap : null,
  DayPicker: DeviceDayPicker,
  location: deviceLocation,
  photos: devicePhotos,
  files: deviceFiles,
  system: deviceSystem,
};

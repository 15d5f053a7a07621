export * from './createFakeDevice';
export {
  START_POSITION,
  type DeviceState,
  type DeviceUpdate,
} from './deviceState';
export { buildLocalImage } from './fakeImagePicker';

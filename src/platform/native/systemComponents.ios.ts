export { AppleDatePicker as SystemDatePicker } from './AppleDatePicker';
export { AppleMap as SystemMap } from './AppleMap';

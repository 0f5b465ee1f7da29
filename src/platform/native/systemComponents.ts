// Android's components. Metro resolves the .ios file on iOS, which keeps react-native-maps out of
// the Android bundle: it is not linked there, and throws on import.
export { AndroidDatePicker as SystemDatePicker } from './AndroidDatePicker';
export { AndroidMap as SystemMap } from './AndroidMap';

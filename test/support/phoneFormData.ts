import { File } from './fakes/expo-file-system';

/** Makes Node's FormData read `{uri, name, type}` parts from disk, as React Native's does. */
export function installPhoneFormData() {
  globalThis.FormData = class extends FormData {
    append(fieldName, { uri, name, type }) {
      super.append(fieldName, new Blob([new File(uri).bytesSync()], { type }), name);
    }
  };
}

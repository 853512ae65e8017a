import { readFileSync } from 'node:fs';
import path from 'node:path';

import { File, Paths } from './expo-file-system';

/** Jest turns an asset into the number 1, except for the fonts that setupPhone.ts gives a path. */
export class Asset {
  localUri = null;
  downloaded = false;

  constructor(source) {
    this.source = source;
    this.name = path.basename(String(source));
  }

  static fromModule(source) {
    return new Asset(source);
  }

  static fromURI(source) {
    return new Asset(source);
  }

  async downloadAsync() {
    const file = new File(Paths.cache, `ExponentAsset-${this.name}`);
    file.write(typeof this.source === 'string' ? readFileSync(this.source) : '');
    this.localUri = file.uri;
    this.downloaded = true;
    return this;
  }
}

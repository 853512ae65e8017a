// A camera whose every picture is `createSidewaysJpeg`.
import { randomUUID } from 'node:crypto';

import { Component } from 'react';

import { createSidewaysJpeg } from '../images';
import { File, Paths } from './expo-file-system';

export const Camera = { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) };

export class CameraView extends Component {
  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync() {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.write(await createSidewaysJpeg());
    return { uri: file.uri };
  }

  render() {
    return null;
  }
}

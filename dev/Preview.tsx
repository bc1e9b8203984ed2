import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { Gallery } from './gallery/Gallery';
import { previewOptions } from './previewOptions';
import { suppressRetargetedClicks } from './standIns/suppressRetargetedClicks';

suppressRetargetedClicks();

const services = createPreviewServices();
const Root = previewOptions.isGallery ? Gallery : App;

export function Preview() {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={previewOptions.insets}>
        <Root services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

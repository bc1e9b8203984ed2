import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { SignImage } from '../../components/SignImage';
import { SignPanel } from '../../components/SignPanel';

const SIDE_SIZE = { width: '22%', height: '62%' } as const;
const SIGN_SIZES = [SIDE_SIZE, { width: '34%', height: '92%' }, SIDE_SIZE] as const;
const PANEL_WINDOW_HEIGHT_RATIO = 0.17;

/** The first signs of the pool. */
export function PoolPreview({ signIds }: { signIds: string[] }) {
  return (
    <SignPanel windowHeightRatio={PANEL_WINDOW_HEIGHT_RATIO}>
      {signIds.length === 0 && (
        <Image source={ILLUSTRATIONS.search} contentFit="contain" style={styles.illustration} />
      )}
      {signIds.slice(0, SIGN_SIZES.length).map((signId, index) => (
        <SignImage key={signId} signId={signId} {...SIGN_SIZES[index]} />
      ))}
    </SignPanel>
  );
}

const styles = StyleSheet.create({
  illustration: { flex: 1, alignSelf: 'stretch' },
});

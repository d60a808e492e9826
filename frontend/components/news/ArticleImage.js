import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { RADII, createUseStyles } from '../../theme';

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** An article's picture in its own proportions, never enlarged. A broken one is left out. */
const ArticleImage = ({ src, alt, width, height }) => {
  const styles = useStyles();
  const [loadedSize, setLoadedSize] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return null;
  }
  const size = loadedSize ?? { width: Number(width), height: Number(height) };
  return (
    // Yoga applies aspectRatio before maxWidth, so each needs its own view.
    <View style={[styles.frame, { maxWidth: size.width || undefined }]}>
      <Image
        source={src}
        alt={alt}
        accessible={Boolean(alt)}
        onLoad={({ source }) => setLoadedSize(source)}
        onError={() => setHasFailed(true)}
        style={[styles.image, { aspectRatio: size.width / size.height || DEFAULT_ASPECT_RATIO }]}
      />
    </View>
  );
};

const useStyles = createUseStyles((colors) => ({
  frame: { alignSelf: 'center', width: '100%' },
  image: {
    width: '100%',
    borderRadius: RADII.image,
    backgroundColor: colors.surfaceRaised,
  },
}));

export default ArticleImage;

import { resolveImageUrl } from '@estruendo/common/imageUrls';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { ARTWORK, getPlaceholderArtwork } from '../../theme/artwork';

const FADE_MS = 150;

/**
 * Shows `imageUrl`. While that is missing, loading or broken, it shows the fixed `artwork` (a key
 * of ARTWORK) or else the placeholder of `recordId`.
 */
const Artwork = ({ imageUrl, recordId, artwork = getPlaceholderArtwork(recordId), ...props }) => {
  const { config } = useServices();
  const { isMotionReduced } = useTheme();
  const [failedUrl, setFailedUrl] = useState(null);
  const hasImage = Boolean(imageUrl) && imageUrl !== failedUrl;
  return (
    <Image
      aria-hidden
      source={hasImage ? resolveImageUrl(imageUrl, config.apiUrl) : ARTWORK[artwork]}
      placeholder={hasImage ? ARTWORK[artwork] : undefined}
      placeholderContentFit="cover"
      transition={hasImage && !isMotionReduced ? FADE_MS : 0}
      onError={() => setFailedUrl(imageUrl)}
      {...props}
    />
  );
};

export default Artwork;

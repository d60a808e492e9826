import { useState } from 'react';
import { RADII } from '../../theme';
import Artwork from './Artwork';

/** An Artwork as wide as its parent, in its own proportions. */
const UncroppedArtwork = ({ style, ...props }) => {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Artwork
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[{ width: '100%', aspectRatio, borderRadius: RADII.image }, style]}
      {...props}
    />
  );
};

export default UncroppedArtwork;

import Artwork from './Artwork';

/** A round Artwork, `size` points wide. */
const Avatar = ({ size, ...props }) => (
  <Artwork style={{ width: size, height: size, borderRadius: size / 2 }} {...props} />
);

export default Avatar;

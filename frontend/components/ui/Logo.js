import { Image } from 'expo-image';

const LOGO = require('../../assets/logo.png');

const Logo = ({ size, ...props }) => (
  <Image aria-hidden source={LOGO} style={{ width: size, height: size }} {...props} />
);

export default Logo;

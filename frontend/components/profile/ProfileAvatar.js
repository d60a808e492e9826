import Avatar from '../ui/Avatar';

const ProfileAvatar = ({ avatarUrl, size }) => (
  <Avatar imageUrl={avatarUrl} artwork="guitar-violet" size={size} />
);

export default ProfileAvatar;

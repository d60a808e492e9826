import { useTranslation } from 'react-i18next';
import { useImageUpload } from '../../hooks/useImageUpload';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Field from '../ui/Field';
import Row from '../ui/Row';
import ProfileAvatar from './ProfileAvatar';

const AvatarField = ({ value, error, onChange }) => {
  const { t } = useTranslation();
  const upload = useImageUpload('avatar');

  const changeAvatar = async () => {
    const avatarUrl = await upload.uploadImage();
    if (avatarUrl) {
      onChange(avatarUrl);
    }
  };

  return (
    <Field label={t('editProfile.avatar')} error={upload.errorMessage ?? error}>
      <Row isStackable gap="lg">
        <ProfileAvatar avatarUrl={value} size={96} />
        <Column isFlexible gap="xs">
          <Button
            variant="subtle"
            isCompact
            icon="image-outline"
            title={t(value ? 'editProfile.changeAvatar' : 'editProfile.addAvatar')}
            isLoading={upload.isUploading}
            onPress={changeAvatar}
          />
          {Boolean(value) && (
            <Button
              variant="text"
              isCompact
              title={t('editProfile.removeAvatar')}
              isDisabled={upload.isUploading}
              onPress={() => onChange(null)}
            />
          )}
        </Column>
      </Row>
    </Field>
  );
};

export default AvatarField;

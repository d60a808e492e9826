import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useImageUpload } from '../../../hooks/useImageUpload';
import FieldRow from '../../form/FieldRow';
import Button from '../../ui/Button';
import Field from '../../ui/Field';
import UncroppedArtwork from '../../ui/UncroppedArtwork';

const ImageField = ({ label, error, value, onChange }) => {
  const { t } = useTranslation();
  const { uploadImage, isUploading, errorMessage } = useImageUpload('catalogue');

  const replaceImage = async () => {
    const imageUrl = await uploadImage();
    if (imageUrl) {
      onChange(imageUrl);
    }
  };

  const uploadButton = (
    <Button
      variant="outline"
      isCompact
      icon={value ? undefined : 'image-outline'}
      title={t(value ? 'editor.image.replace' : 'editor.image.upload')}
      isLoading={isUploading}
      onPress={replaceImage}
    />
  );

  return (
    <Field label={label} error={errorMessage ?? error} hint={!value && t('editor.image.hint')}>
      {value ? (
        <>
          <UncroppedArtwork imageUrl={value} recordId={value} style={styles.image} />
          <FieldRow>
            {uploadButton}
            <Button
              variant="subtle"
              isCompact
              title={t('editor.image.remove')}
              onPress={() => onChange(null)}
            />
          </FieldRow>
        </>
      ) : (
        uploadButton
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  image: { marginBottom: 6 },
});

export default ImageField;

import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  updateProfileSchema,
} from '@estruendo/common/schemas/profile';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useToast } from '../../hooks/useToast';
import { getGenreOptions } from '../../utils/catalogueText';
import { getProfileChanges, toProfileFormValues } from '../../utils/profileForm';
import CityField from '../form/CityField';
import CountryField from '../form/CountryField';
import FormField from '../form/FormField';
import FormScreen from '../form/FormScreen';
import FormTextField from '../form/FormTextField';
import ChipsField from '../ui/ChipsField';
import OfflineBanner from '../ui/OfflineBanner';
import AvatarField from './AvatarField';

const ProfileForm = ({ profile }) => {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { showSuccess } = useToast();
  const [initialValues] = useState(() => toProfileFormValues(profile));
  const form = useSchemaForm({
    schema: updateProfileSchema,
    defaultValues: initialValues,
    toInput: (values) => getProfileChanges(values, initialValues),
    onSubmit: (input) => {
      if (Object.keys(input).length > 0) {
        submitWrite({ operation: 'updateProfile', input });
        showSuccess(t('editProfile.saved'));
      }
    },
  });
  const { control } = form;
  const country = useWatch({ control, name: 'country' });

  return (
    <FormScreen form={form} title={t('editProfile.title')} submitTitle={t('actions.save')}>
      <OfflineBanner />
      <FormField control={control} name="avatarUrl" component={AvatarField} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('editProfile.displayName')}
        hint={t('editProfile.displayNameHint', {
          minLength: MIN_DISPLAY_NAME_LENGTH,
          maxLength: MAX_DISPLAY_NAME_LENGTH,
        })}
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('editProfile.bio')}
        placeholder={t('editProfile.bioPlaceholder')}
        characterLimit={MAX_BIO_LENGTH}
        multiline
      />
      <FormField
        control={control}
        name="country"
        component={CountryField}
        clearTitle={t('editProfile.clearCountry')}
      />
      <FormField
        control={control}
        name="city"
        component={CityField}
        country={country}
        hint={t('editProfile.cityHint')}
      />
      <FormField
        control={control}
        name="genres"
        component={ChipsField}
        label={t('editProfile.genres')}
        options={getGenreOptions()}
      />
    </FormScreen>
  );
};

export default ProfileForm;

import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import StackHeader from '../ui/StackHeader';
import DiscardChangesGuard from './DiscardChangesGuard';

/** The screen of a useSchemaForm `form`. It guards unsaved changes, and closes after a save. */
const FormScreen = ({ form, title, submitTitle, children }) => {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  // A save during an image upload would leave the image out.
  const isMutating = useIsMutating() > 0;

  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  return (
    <Screen>
      <StackHeader title={title} isClose />
      <ScrollContent
        gap="lg"
        footer={
          <Button
            title={submitTitle}
            isLoading={isSubmitting || isSubmitSuccessful || isMutating}
            onPress={form.submit}
          />
        }
      >
        {children}
      </ScrollContent>
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
};

export default FormScreen;

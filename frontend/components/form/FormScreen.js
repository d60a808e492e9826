import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import StackHeader from '../ui/StackHeader';
import DiscardChangesGuard from './DiscardChangesGuard';
import { ScrollToFieldContext } from './FormField';

/** The screen of a useSchemaForm `form`. It guards unsaved changes, and closes after a save. */
const FormScreen = ({ form, title, submitTitle, actions, children }) => {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  // A save during an image upload would leave the image out.
  const isMutating = useIsMutating() > 0;

  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  const scrollToField = (view) =>
    view.measureLayout(scrollRef.current.getInnerViewRef(), (_, y) =>
      scrollRef.current?.scrollTo({ y, animated: false }),
    );

  return (
    <Screen>
      <StackHeader title={title} isClose>
        {actions}
      </StackHeader>
      <ScrollContent
        ref={scrollRef}
        gap="lg"
        footer={
          <Button
            title={submitTitle}
            isLoading={isSubmitting || isSubmitSuccessful || isMutating}
            onPress={form.submit}
          />
        }
      >
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </ScrollContent>
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
};

export default FormScreen;

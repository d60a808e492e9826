import { useMutation } from '@tanstack/react-query';
import { ApiError } from '../services/ApiError';
import { getErrorMessage, getFieldErrorMessage } from '../utils/errorMessages';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';

const getUploadErrorMessage = (error) => {
  // Any other error comes from a file that the phone could not decode.
  const fieldError =
    error instanceof ApiError ? error.fieldErrors.imageBase64 : { code: 'unsupportedImage' };
  return fieldError ? getFieldErrorMessage(fieldError) : getErrorMessage(error);
};

/**
 * `purpose` is `avatar` or `catalogue`. `uploadImage()` opens the photo picker and resolves to the
 * stored image's URL, or to null after a cancellation or a failure, which `errorMessage` explains.
 */
export const useImageUpload = (purpose) => {
  const { api, adapters } = useServices();
  const isOffline = useIsOffline();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: async () => {
      if (isOffline) {
        throw new ApiError({ code: 'offline', message: 'uploadImage needs a connection' });
      }
      const imageBase64 = await adapters.imagePicker.pickImage({ isSquare: purpose === 'avatar' });
      return imageBase64 && (await api.call('uploadImage', { imageBase64, purpose })).url;
    },
  });
  return {
    uploadImage: () => mutateAsync().catch(() => null),
    isUploading: isPending,
    errorMessage: error ? getUploadErrorMessage(error) : undefined,
  };
};

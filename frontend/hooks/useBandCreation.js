import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useAccountId } from './useAccountId';
import { buildEditorRecordKey } from './useEditorRecords';
import { useAdapters } from './useServices';

/** Returns `openBandForm(name)`. If that form saves a band, `onCreated(band)` runs on return. */
export const useBandCreation = (onCreated) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  const { device } = useAdapters();

  return (name) => {
    const id = device.createId();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const band = queryClient.getQueryData(buildEditorRecordKey('band', id, accountId));
      if (band) {
        onCreated(band);
      }
    });
    navigation.push('EditorForm', { recordType: 'band', id, values: { name } });
  };
};

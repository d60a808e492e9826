import { SETLIST_MOODS } from '@estruendo/common/schemas/setlist';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AiFormScreen from '../../components/ai/AiFormScreen';
import BandField from '../../components/form/BandField';
import FormField from '../../components/form/FormField';
import SongCountField from '../../components/setlists/SongCountField';
import ChipsField from '../../components/ui/ChipsField';
import IconButton from '../../components/ui/IconButton';
import { useAccountId } from '../../hooks/useAccountId';
import { useAiForm } from '../../hooks/useAiForm';

const SetlistGeneratorScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isMember = useAccountId() !== null;
  const form = useAiForm({
    kind: 'setlist',
    defaultValues: { band: null, songCount: '12', mood: 'classic' },
    fieldNames: { bandId: 'band' },
    toInput: ({ band, songCount, mood }) => ({
      bandId: band?.id,
      songCount: Number(songCount),
      mood,
    }),
    onResponse: (setlist) => navigation.push('SetlistEditor', { setlist }),
  });
  const selectedMood = useWatch({ control: form.control, name: 'mood' });

  return (
    <AiFormScreen
      form={form}
      textsKey="setlistGenerator"
      artwork="crowd-violet"
      actions={
        isMember && (
          <IconButton
            icon="albums-outline"
            label={t('setlists.showAllLabel')}
            onPress={() => navigation.navigate('Setlists', undefined, { pop: true })}
          />
        )
      }
    >
      <FormField
        control={form.control}
        name="band"
        component={BandField}
        label={t('setlistGenerator.band')}
      />
      <FormField control={form.control} name="songCount" component={SongCountField} />
      <FormField
        control={form.control}
        name="mood"
        component={ChipsField}
        label={t('setlistGenerator.mood')}
        hint={t(`setlistGenerator.moodHints.${selectedMood}`)}
        options={SETLIST_MOODS.map((value) => ({ value, title: t(`setlists.moods.${value}`) }))}
      />
    </AiFormScreen>
  );
};

export default SetlistGeneratorScreen;

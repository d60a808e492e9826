import {
  MAX_EXPLANATION_LENGTH,
  MAX_OPTION_LENGTH,
  MAX_QUESTION_LENGTH,
} from '@estruendo/common/schemas/triviaQuestion';
import { OPTION_LETTERS, TRIVIA_DIFFICULTIES, TRIVIA_OPTION_COUNT } from '@estruendo/common/trivia';
import { useTranslation } from 'react-i18next';
import { formatOptionName } from '../../../utils/editor/recordText';
import FormField from '../../form/FormField';
import FormTextField from '../../form/FormTextField';
import ChipsField from '../../ui/ChipsField';
import SwitchRow from '../../ui/SwitchRow';
import RecordTextField from './RecordTextField';

const OPTION_INDEXES = [...Array(TRIVIA_OPTION_COUNT).keys()];

const TriviaQuestionFields = ({ form: { control } }) => {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={t('editor.labels.question')}
        multiline
        characterLimit={MAX_QUESTION_LENGTH}
      />
      {OPTION_INDEXES.map((index) => (
        <FormTextField
          key={index}
          control={control}
          name={`options.${index}`}
          label={formatOptionName(index)}
          characterLimit={MAX_OPTION_LENGTH}
        />
      ))}
      <FormField
        control={control}
        name="correctIndex"
        component={ChipsField}
        label={t('editor.fields.correctIndex')}
        options={OPTION_INDEXES.map((value) => ({ value, title: OPTION_LETTERS[value] }))}
      />
      <FormField
        control={control}
        name="difficulty"
        component={ChipsField}
        label={t('editor.fields.difficulty')}
        options={TRIVIA_DIFFICULTIES.map((value) => ({
          value,
          title: t(`editor.difficulties.${value}`),
        }))}
      />
      <RecordTextField
        control={control}
        name="explanation"
        multiline
        hint={t('editor.hints.explanation')}
        characterLimit={MAX_EXPLANATION_LENGTH}
      />
      <FormField
        control={control}
        name="active"
        component={SwitchRow}
        title={t('editor.fields.active')}
        detail={t('editor.hints.active')}
      />
    </>
  );
};

export default TriviaQuestionFields;

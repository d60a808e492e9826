import { useTranslation } from 'react-i18next';
import FormTextField from '../../form/FormTextField';

const LINK_INPUT_PROPS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false };

/** A FormTextField with the label of the record field `name`. `isLink` sets a URL keyboard. */
const RecordTextField = ({ name, isLink = false, ...props }) => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={t(`editor.fields.${name}`)}
      {...(isLink && LINK_INPUT_PROPS)}
      {...props}
    />
  );
};

export default RecordTextField;

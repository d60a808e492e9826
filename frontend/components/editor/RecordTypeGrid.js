import { useTranslation } from 'react-i18next';
import Grid from '../ui/Grid';
import PosterTile from '../ui/PosterTile';
import { RECORD_ARTWORK } from './recordArtwork';

const RecordTypeGrid = ({ recordTypes, onSelect }) => {
  const { t } = useTranslation();
  return (
    <Grid>
      {recordTypes.map((recordType) => (
        <PosterTile
          key={recordType}
          title={t(`editor.types.${recordType}.title`)}
          artwork={RECORD_ARTWORK[recordType]}
          onPress={() => onSelect(recordType)}
        />
      ))}
    </Grid>
  );
};

export default RecordTypeGrid;

import { useTranslation } from 'react-i18next';
import Grid from '../ui/Grid';
import Poster from '../ui/Poster';
import PosterText from '../ui/PosterText';
import Touchable from '../ui/Touchable';
import { RECORD_ARTWORK } from './recordArtwork';

const RecordTypeGrid = ({ recordTypes, tileHeight, onSelect }) => {
  const { t } = useTranslation();
  return (
    <Grid>
      {recordTypes.map((recordType) => {
        const title = t(`editor.types.${recordType}.title`);
        return (
          <Touchable key={recordType} label={title} onPress={() => onSelect(recordType)}>
            <Poster
              image={{ artwork: RECORD_ARTWORK[recordType] }}
              minHeight={tileHeight}
              fadeHeight={32}
            >
              <PosterText title={title} titleVariant="section" />
            </Poster>
          </Touchable>
        );
      })}
    </Grid>
  );
};

export default RecordTypeGrid;

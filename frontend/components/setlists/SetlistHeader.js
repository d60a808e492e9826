import { setlistSchema } from '@estruendo/common/schemas/setlist';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { SETLIST_ARTWORK, formatSetlistSummary } from '../../utils/setlists';
import { createTextValidator } from '../../utils/textValidation';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import TextEditSheet from './TextEditSheet';

const MAX_HEADLINE_LENGTH = 24;

const validateTitle = createTextValidator(setlistSchema.properties.title);

const SetlistHeader = ({ setlist, onRename }) => {
  const { t } = useTranslation();
  const { iconScale } = useTheme();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Row isStackable gap="lg">
      <Artwork artwork={SETLIST_ARTWORK[setlist.mood]} style={styles.image} />
      <Column isFlexible>
        <AppText variant="overline" color="accent">
          {setlist.bandName}
        </AppText>
        <Touchable
          label={t('setlists.renameLabel', { title: setlist.title })}
          onPress={() => setIsRenaming(true)}
          style={styles.title}
        >
          <AppText variant={setlist.title.length > MAX_HEADLINE_LENGTH ? 'section' : 'headline'}>
            {setlist.title}
          </AppText>
          <Icon name="create-outline" size={20 * iconScale} color="textSecondary" />
        </Touchable>
        <AppText variant="caption" color="textSecondary">
          {formatSetlistSummary(setlist)}
        </AppText>
        {isRenaming && (
          <TextEditSheet
            title={t('setlists.rename')}
            label={t('setlists.setlistTitle')}
            initialText={setlist.title}
            submitTitle={t('setlists.done')}
            validateText={validateTitle}
            onSubmit={onRename}
            onClose={() => setIsRenaming(false)}
          />
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  image: { width: 112, height: 112, borderRadius: RADII.image },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});

export default SetlistHeader;

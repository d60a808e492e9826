import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';
import UncroppedArtwork from '../ui/UncroppedArtwork';

/** Shows the whole poster of `event`, which cards and the hero crop. */
const PosterButton = ({ event, variant }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        variant={variant}
        icon="expand-outline"
        label={t('events.showPoster')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('events.poster')}
          action={{ title: t('actions.close'), onPress: closeSheet }}
          onClose={closeSheet}
        >
          <UncroppedArtwork imageUrl={event.imageUrl} recordId={event.id} />
        </Sheet>
      )}
    </>
  );
};

export default PosterButton;

import { useTranslation } from 'react-i18next';
import EventActions from '../../components/editor/EventActions';
import Badge from '../../components/ui/Badge';
import Button from '../../components/ui/Button';
import ConnectionNotice from '../../components/ui/ConnectionNotice';
import DarkScheme from '../../components/ui/DarkScheme';
import HeroScreen from '../../components/ui/HeroScreen';
import HeroStateScreen from '../../components/ui/HeroStateScreen';
import IconButton from '../../components/ui/IconButton';
import PosterText from '../../components/ui/PosterText';
import { hasContent } from '../../components/ui/QueryState';
import { useEditorEvent } from '../../hooks/useEditorRecords';
import { getEditorStatus } from '../../utils/editor/eventActions';
import { summarizeRecord } from '../../utils/editor/recordText';

const EditorEventScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useEditorEvent(route.params.id, route.params.event);
  if (!hasContent(query)) {
    return <HeroStateScreen query={query} />;
  }

  const event = query.data;
  const { image, overline, badge, title, detail } = summarizeRecord('event', event);
  return (
    <HeroScreen
      gap="md"
      image={image}
      heroContent={
        <DarkScheme>
          {badge && <Badge {...badge} />}
          <PosterText
            isHeading
            overline={
              getEditorStatus(event) === 'postponed'
                ? t('editor.labels.previousDate', { date: overline })
                : overline
            }
            title={title}
            titleVariant="display"
            detail={detail}
          />
        </DarkScheme>
      }
      renderActions={(variant) => (
        <IconButton
          variant={variant}
          icon="eye-outline"
          label={t('editor.viewAsFan')}
          onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        />
      )}
      footer={
        <Button
          icon="create-outline"
          title={t('editor.types.event.edit')}
          onPress={() => navigation.navigate('EditorForm', { recordType: 'event', record: event })}
        />
      }
    >
      <ConnectionNotice message={t('editor.needsConnection')} />
      <EventActions event={event} />
    </HeroScreen>
  );
};

export default EditorEventScreen;

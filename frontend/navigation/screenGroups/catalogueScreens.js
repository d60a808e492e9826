import BandDetailScreen from '../../screens/agenda/BandDetailScreen';
import BandEventsScreen from '../../screens/agenda/BandEventsScreen';
import EventDetailScreen from '../../screens/agenda/EventDetailScreen';
import NewsDetailScreen from '../../screens/news/NewsDetailScreen';
import VideoPlayerScreen from '../../screens/videos/VideoPlayerScreen';

export const CATALOGUE_SCREENS = [
  { name: 'NewsDetail', component: NewsDetailScreen, path: 'news/:id' },
  { name: 'EventDetail', component: EventDetailScreen, path: 'events/:id' },
  { name: 'BandDetail', component: BandDetailScreen, path: 'bands/:id' },
  { name: 'BandEvents', component: BandEventsScreen, path: 'bands/:id/events' },
  { name: 'VideoPlayer', component: VideoPlayerScreen, path: 'videos/:videoId' },
];

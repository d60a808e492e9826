import Grid from '../ui/Grid';
import Section from '../ui/Section';
import VideoCard from './VideoCard';

const VideosSection = ({ title, videos }) => (
  <Section title={title}>
    <Grid>
      {videos.map((video) => (
        <VideoCard key={video.id} video={video} />
      ))}
    </Grid>
  </Section>
);

export default VideosSection;

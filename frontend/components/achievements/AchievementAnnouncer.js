const AchievementAnnouncer = () => null;

export default AchievementAnnouncer;

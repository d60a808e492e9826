const AchievementsSection = () => null;

export default AchievementsSection;

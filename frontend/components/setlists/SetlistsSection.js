const SetlistsSection = () => null;

export default SetlistsSection;

const TestResultsSection = () => null;

export default TestResultsSection;

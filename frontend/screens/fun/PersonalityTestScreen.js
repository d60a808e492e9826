import { TEST_TYPES, calculateResultKey } from '@estruendo/common/personalityTests';
import { useState } from 'react';
import TestQuestions from '../../components/personality/TestQuestions';
import TestResult from '../../components/personality/TestResult';
import { useAdapters } from '../../hooks/useServices';

/** With a saved `result` in its parameters, the screen opens on that result. */
const PersonalityTestScreen = ({ route: { params } }) => {
  const { device } = useAdapters();
  const testType = TEST_TYPES.includes(params.testType) ? params.testType : TEST_TYPES[0];
  const [result, setResult] = useState(params.result);

  const finishTest = (answers) =>
    setResult({
      id: device.createId(),
      testType,
      answers,
      resultKey: calculateResultKey(testType, answers),
      createdAt: device.getNow().toISOString(),
    });

  return result?.testType === testType ? (
    <TestResult result={result} onRepeat={() => setResult(null)} />
  ) : (
    <TestQuestions key={testType} testType={testType} onFinish={finishTest} />
  );
};

export default PersonalityTestScreen;

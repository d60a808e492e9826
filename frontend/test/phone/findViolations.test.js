import { render } from '@testing-library/react-native';
import { ActivityIndicator, Pressable, TextInput, View } from 'react-native';
import { findViolations } from './findViolations';

const ELEMENTS_BY_RULE_NAME = {
  'a string outside Text': <View>{0}</View>,
  'a pressable without a role': <Pressable aria-label="Guardar" />,
  'a control without a label': <TextInput />,
  'an aria-label that phones ignore': <ActivityIndicator aria-label="Cargando" />,
  'a control that VoiceOver cannot reach': (
    <View accessible>
      <Pressable role="button" aria-label="Guardar" />
    </View>
  ),
};

test.each(Object.entries(ELEMENTS_BY_RULE_NAME))(
  'findViolations reports %s',
  (ruleName, element) => {
    expect(findViolations(render(element).toJSON())).toMatchObject([{ ruleName }]);
  },
);

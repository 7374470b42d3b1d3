import { createElement } from 'react';
import { TextInput } from 'react-native';

/** Pick a value with `fireEvent.changeText(screen.getByTestId('date-time-input'), '2027-01-12')`. */
function DateTimePicker({ value, onPick }) {
  return createElement(TextInput, { testID: 'date-time-input', value, onChangeText: onPick });
}

export function createFakeProjectsServices() {
  return { DateTimePicker };
}

import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

test('on Android, Korean can break only between words and is announced unchanged', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<AppText>고비 9일 аялал</AppText>);
  expect(screen.getByLabelText('고비 9일 аялал')).toHaveTextContent('고\u2060비 9\u2060일 аялал');
});

import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { DatePickerProps, MapViewProps, PdfViewProps } from '../../src/device';

interface FakeViewProps {
  MapView: MapViewProps;
  PdfView: PdfViewProps;
  DatePicker: DatePickerProps;
}

function createFakeView<Name extends keyof FakeViewProps>(name: Name) {
  return function FakeView(viewProps: FakeViewProps[Name]) {
    return <View testID={name} {...{ viewProps }} />;
  };
}

export const FAKE_VIEWS = {
  MapView: createFakeView('MapView'),
  PdfView: createFakeView('PdfView'),
  DatePicker: createFakeView('DatePicker'),
};

/** Returns the props of the view on the focused screen. A test calls its callbacks as the user. */
export function getViewProps<Name extends keyof FakeViewProps>(name: Name): FakeViewProps[Name] {
  return screen.getByTestId(name).props.viewProps;
}

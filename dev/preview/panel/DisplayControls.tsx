import type { ReactElement } from 'react';
import { DEVICE_SIZES } from '../simulator/settings';
import { Select, useSettingControl } from './controls';

export function DisplayControls(): ReactElement {
  return (
    <>
      <Select
        label="Screen size"
        options={(['small', 'medium', 'large'] as const).map(name => [
          name,
          `${DEVICE_SIZES[name].width} × ${DEVICE_SIZES[name].height}`,
        ])}
        {...useSettingControl('deviceSize')}
      />
      <Select
        label="Appearance"
        options={[
          ['light dark', 'As this computer'],
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
        {...useSettingControl('colorScheme')}
      />
      <Select
        label="Language at first launch"
        options={[
          ['ko', 'Korean'],
          ['mn', 'Mongolian'],
          ['en', 'Other'],
        ]}
        {...useSettingControl('languageCode')}
      />
    </>
  );
}

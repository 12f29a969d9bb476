import type { ReactElement } from 'react';
import { Select, Switch, useSettingControl } from './controls';

export function PermissionControls(): ReactElement {
  return (
    <>
      <Select
        label="Location permission"
        options={[
          ['always', 'Always'],
          ['foreground', 'While using the app'],
          ['approximate', 'Approximate only'],
          ['denied', 'Denied'],
        ]}
        {...useSettingControl('locationPermission')}
      />
      <Switch label="Location services" {...useSettingControl('areLocationServicesEnabled')} />
      <Switch label="Notifications" {...useSettingControl('areNotificationsAllowed')} />
      <Switch label="Camera" {...useSettingControl('isCameraAllowed')} />
      <Switch label="Photo library" {...useSettingControl('isGalleryAllowed')} />
    </>
  );
}

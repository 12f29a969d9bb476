import { createContext } from 'react';
import type { DeviceServices } from '../device';
import type { AppServices, UserServices } from '../store/services';
import { useRequiredContext } from './useRequiredContext';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);
export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}

/** Available after a successful launch. */
export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

/** Available while a user is signed in. */
export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, 'UserServicesContext');
}

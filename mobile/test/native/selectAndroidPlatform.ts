// Import this file first: some libraries read `Platform.OS` once, when they load.
import { Platform } from 'react-native';

Object.assign(Platform, { OS: 'android' });

import './selectAndroidPlatform';
import { describeEntryPoint } from './describeEntryPoint';

describeEntryPoint();

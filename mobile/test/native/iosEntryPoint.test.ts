import { describeEntryPoint } from './describeEntryPoint';

describeEntryPoint();

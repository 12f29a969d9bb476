import * as contentOperations from './contentOperations';
import * as deviceOperations from './deviceOperations';
import * as faultOperations from './faultOperations';
import * as projectOperations from './projectOperations';
import * as recordingOperations from './recordingOperations';

export const OPERATIONS = {
  ...projectOperations,
  ...recordingOperations,
  ...contentOperations,
  ...deviceOperations,
  ...faultOperations,
};
export type OperationName = keyof typeof OPERATIONS;

export type Step = {
  [Name in OperationName]: [
    phoneIndex: number,
    name: Name,
    parameters: Parameters<(typeof OPERATIONS)[Name]['run']>[1],
  ];
}[OperationName];

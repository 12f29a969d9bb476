import { ERROR_STATUS_CODES } from '@ovoo/core';
import { parseErrorCode } from './errorCodes';

test('every API error code has a message, and an unknown code gets the general one', () => {
  const codes = [...Object.keys(ERROR_STATUS_CODES), 'constructor'];
  expect(codes.filter(code => parseErrorCode(code) === 'unexpected')).toEqual(['constructor']);
});

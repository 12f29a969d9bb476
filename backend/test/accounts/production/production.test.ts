// The suites share one file, so that they share one build.
import { describeAdministratorCommand } from './describe-administrator-command';
import { describeAuthorization } from './describe-authorization';
import { describeBackup } from './describe-backup';
import { describeEscaping } from './describe-escaping';
import { describeLifecycle } from './describe-lifecycle';
import { describeTransport } from './describe-transport';
import { useProduction } from './use-production';

const production = useProduction();

describe('transport', () => describeTransport(production));
describe('life cycle', () => describeLifecycle(production));
describe('authorization', () => describeAuthorization(production));
describe('escaping', () => describeEscaping(production));
describe('admin:create', () => describeAdministratorCommand(production));
describe('backup', () => describeBackup(production));

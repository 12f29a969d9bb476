import { generateCredentials, PageClient } from '../page-client';
import { runCommand } from './production-process';
import type { ProductionContext } from './use-production';

export function describeAdministratorCommand(production: ProductionContext): void {
  function runScript(commandArguments: string[], input?: string): Promise<string> {
    const { DATABASE_URL } = production.environment;
    return runCommand(
      ['node', 'backend/dist/create-administrator.js', ...commandArguments],
      { DATABASE_URL },
      input,
    );
  }

  test('creates an account, resets its password without changing its role, and disables it', async () => {
    const { email, password } = generateCredentials();
    const client = new PageClient(production.server);
    const commandArguments = ['--email', email.toUpperCase(), '--role', 'document_manager'];
    await runCommand(
      ['npm', 'run', 'admin:create', '--', ...commandArguments],
      production.environment,
      `${password}\n`,
    );
    expect((await client.signInToConsole({ email, password })).status).toBe(303);

    const newPassword = generateCredentials().password;
    expect(await runScript(['--email', email], newPassword)).toBe(
      `Reset ${email} with the role document_manager\n`,
    );
    expect((await client.signInToConsole({ email, password })).status).toBe(401);
    expect((await client.signInToConsole({ email, password: newPassword })).status).toBe(303);

    await runScript(['--email', email, '--disable']);
    expect((await client.openPage('/admin/projects')).status).toBe(303);
    expect((await client.signInToConsole({ email, password: newPassword })).status).toBe(403);
  });

  test.each([
    [[], 'short', 'password: Must be at least 10'],
    [['--password', 'on the command line'], undefined, "Unknown option '--password'"],
  ])(
    'rejects the arguments %j with the input %p',
    async (commandArguments, input, expectedMessage) => {
      await expect(
        runScript(['--email', generateCredentials().email, ...commandArguments], input),
      ).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(expectedMessage),
      });
    },
  );
}

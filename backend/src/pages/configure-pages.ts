import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { MAX_FILE_BYTES } from '@ovoo/core';
import { urlencoded, type ErrorRequestHandler } from 'express';
import hbs from 'hbs';
import { Configuration } from '../config/configuration';
import { DatabaseService } from '../database/database.service';
import { CONSOLE_PATH, createConsoleSession } from './console-session.middleware';
import { renderErrorPage } from './page-exception.filter';
import { setPageLocals } from './page-locals.middleware';
import { createViewHelpers } from './view-helpers';

const VIEW_DIRECTORY = path.join(__dirname, '../../views');
const ASSET_DIRECTORY = path.join(__dirname, '../../public');
const PAGE_PATHS = ['/oauth/authorize', '/account', CONSOLE_PATH];
const MAX_FORM_BYTES = 64 * 1024;

function configureViews(application: NestExpressApplication, timeZone: string): void {
  const engine = hbs.create();
  engine.registerPartials(path.join(VIEW_DIRECTORY, 'partials'));
  for (const [name, helper] of Object.entries(createViewHelpers(timeZone))) {
    engine.registerHelper(name, helper as () => unknown);
  }
  application.engine('hbs', engine.__express.bind(engine));
  application.setViewEngine('hbs');
  application.setBaseViewsDir(VIEW_DIRECTORY);
  application.set('view options', { layout: false });
  application.enable('view cache');
  application.setLocal('timeZone', timeZone);
  application.setLocal('maxFileBytes', MAX_FILE_BYTES);
}

// Exception filters of controllers do not receive the errors of middleware.
const handleMiddlewareError: ErrorRequestHandler = (error, _request, response, _next) =>
  renderErrorPage(error, response);

export function configurePages(application: NestExpressApplication): void {
  const configuration = application.get(Configuration);
  configureViews(application, configuration.consoleTimeZone);
  application.useStaticAssets(path.join(ASSET_DIRECTORY, 'fonts'), {
    prefix: '/assets/fonts',
    maxAge: '1y',
  });
  application.useStaticAssets(ASSET_DIRECTORY, { prefix: '/assets' });
  application.use(PAGE_PATHS, setPageLocals);
  application.use(
    ['/oauth', '/account', CONSOLE_PATH],
    urlencoded({ extended: false, limit: MAX_FORM_BYTES }),
  );
  // The locals are set again because the session holds the console's language.
  application.use(
    CONSOLE_PATH,
    createConsoleSession(configuration, application.get(DatabaseService)),
    setPageLocals,
  );
  application.use(PAGE_PATHS, handleMiddlewareError);
}

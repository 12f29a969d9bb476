import { sendNativeRequest } from './libraries/xmlHttpRequest';
import './libraries/fileSystemLibrary';
import { gzipSync } from 'node:zlib';
import { render } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { authorize } from 'react-native-app-auth';
import Config from 'react-native-config';
import { sendHttpRequest } from '../../../dev/fakes/sendHttpRequest';
import { submitSignInForm, type Login } from '../../../dev/fakes/submitSignInForm';
import * as appModule from '../../src/app/createApp';

let application: appModule.Application | undefined;
afterEach(() => application?.dispose());

function connectNativeLibraries(apiUrl: string, login: Login) {
  Config.API_URL = apiUrl;
  AppState.currentState = 'active';
  sendNativeRequest.mockImplementation(async ({ body, ...request }) => {
    const text = typeof body === 'string' ? body : '';
    const isCompressed = request.headers['Content-Encoding'] === 'gzip';
    const response = await sendHttpRequest({
      ...request,
      body: isCompressed ? gzipSync(text) : text,
    });
    return { status: response.status, text: response.body.toString() };
  });
  (authorize as jest.Mock).mockImplementation(async options => {
    const {
      serviceConfiguration,
      clientId,
      redirectUrl: redirectUri,
      additionalParameters,
    } = options;
    const request = {
      ...serviceConfiguration,
      clientId,
      redirectUri,
      locale: additionalParameters.ui_locales,
    };
    const grant = await submitSignInForm(request, login);
    return { authorizationCode: grant?.code, codeVerifier: grant?.codeVerifier };
  });
}

/** Runs mobile/index.js. `mountApp` renders the component that it registers. */
export async function launchProductionApp(apiUrl: string, login: Login) {
  connectNativeLibraries(apiUrl, login);
  const createApp = jest.spyOn(appModule, 'createApp');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');

  application = createApp.mock.results[0].value;
  const App = registerComponent.mock.calls[0][1]();
  const app = await application?.waitForLaunch();
  if (!app) throw new Error('The launch failed');
  return { app, mountApp: () => render(<App />) };
}

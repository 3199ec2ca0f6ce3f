// Registers the module mocks, so it must precede every import of app code.
import './environment';

export { CONNECTION_FAILURE, failWith, NO_RESPONSE, type Handlers } from './apiStub';
export { renderApp, type TestApp } from './renderApp';
export { createTestSession, OTHER_MEMBER, WREN } from './sessions';

// Registers the module mocks and the cleanup, so a test imports this module before any other.
import './environment';

export { CONNECTION_FAILURE, failWith, NO_RESPONSE, type Handlers } from './apiStub';
export { renderApp, type TestApp } from './renderApp';
export { createTestSession, OTHER_MEMBER, WREN } from './sessions';

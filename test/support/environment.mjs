import { TestEnvironment } from 'jest-environment-node';
import { host } from './load-host.mjs';

export default class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global.process.env, config.projectConfig.testEnvironmentOptions.env);
    Object.defineProperty(this.global, 'host', { get: host });
  }
}

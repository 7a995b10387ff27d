import { TestEnvironment } from 'jest-environment-node';
import { host } from './load-host.mjs';

export default class extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.defineProperty(this.global, 'host', { get: host });
  }
}

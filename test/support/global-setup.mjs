import { host } from './load-host.mjs';

export default () => host().createTemplate();

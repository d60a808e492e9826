import { createAdapters } from './adapters';
import { initializePhoneAuth } from './adapters/auth';
import { readConfig } from './config';
import { registerApp } from './registerApp';

const config = readConfig();

registerApp({ config, adapters: createAdapters(config, initializePhoneAuth(config.firebase)) });

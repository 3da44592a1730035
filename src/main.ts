import { bootstrapApplication } from '@angular/platform-browser';
import { App } from './app/app';
import { appConfig } from './app/app.config';

// Under a debugger, as in the benchmark, a request from the top level has the whole bundle parsed again.
Promise.resolve()
  .then(() => bootstrapApplication(App, appConfig))
  .catch(console.error);

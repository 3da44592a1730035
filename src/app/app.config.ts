import { provideHttpClient, withNoXsrfProtection } from '@angular/common/http';
import { type ApplicationConfig, inject, provideAppInitializer } from '@angular/core';
import {
  provideRouter,
  RouteReuseStrategy,
  withNavigationErrorHandler,
  withPreloading,
  withRouterConfig,
} from '@angular/router';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideTranslateCompiler, provideTranslateService } from '@ngx-translate/core';
import { provideTranslateHttpLoader } from '@ngx-translate/http-loader';
import { routes } from './app.routes';
import { provideSafetyCopy } from '#services/safety-copy/provide-safety-copy';
import { Notices } from '#services/text/notices';
import { drawAfterInput } from '#services/platform/draw-after-input';
import { provideIonic } from '#services/platform/provide-ionic';
import { Startup } from '#services/startup/startup';
import { Trail } from '#services/platform/trail';
import { TranslationCompiler } from '#services/text/translation-compiler';

export const appConfig: ApplicationConfig = {
  providers: [
    provideIonic({ animated: !matchMedia('(prefers-reduced-motion: reduce)').matches }),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideRouter(
      routes,
      withPreloading(Startup),
      withNavigationErrorHandler(() => inject(Notices).current.set({ key: 'errors.notLoaded' })),
      // Keeps the history whole when the reader presses back and then decides to stay.
      withRouterConfig({ canceledNavigationResolution: 'computed' }),
    ),
    provideHttpClient(withNoXsrfProtection()),
    provideTranslateService({
      loader: provideTranslateHttpLoader({ prefix: 'i18n/', suffix: '.json' }),
      compiler: provideTranslateCompiler(TranslationCompiler),
    }),
    provideSafetyCopy(),
    provideAppInitializer(drawAfterInput),
    provideAppInitializer(() => void inject(Trail)),
    provideAppInitializer(() => inject(Startup).run()),
  ],
};

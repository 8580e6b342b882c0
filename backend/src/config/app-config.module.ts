import { Global, Module } from '@nestjs/common';
import { AppConfig } from './app-config.js';
import { loadAppConfig } from './load-app-config.js';

@Global()
@Module({
  providers: [
    {
      provide: AppConfig,
      useFactory: (): AppConfig => loadAppConfig(process.env),
    },
  ],
  exports: [AppConfig],
})
export class AppConfigModule {}

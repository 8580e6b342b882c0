import { Module } from '@nestjs/common';
import { StoresModule } from '../stores/stores.module.js';
import { DmsClient } from './dms.client.js';
import { DmsWorker } from './dms.worker.js';
import { StoreForwarderService } from './store-forwarder.service.js';

@Module({
  imports: [StoresModule],
  providers: [DmsClient, DmsWorker, StoreForwarderService],
})
export class DmsModule {}

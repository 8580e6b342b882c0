import { Module } from '@nestjs/common';
import { TargetsModule } from '../targets/targets.module.js';
import { TeamController } from './team.controller.js';
import { TeamService } from './team.service.js';

@Module({
  imports: [TargetsModule],
  controllers: [TeamController],
  providers: [TeamService],
})
export class TeamModule {}

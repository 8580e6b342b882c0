import { Controller, type MessageEvent, Sse } from '@nestjs/common';
import {
  ApiExtraModels,
  ApiOkResponse,
  ApiTags,
  getSchemaPath,
} from '@nestjs/swagger';
import type { Observable } from 'rxjs';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { UserRole } from '../users/user.entity.js';
import { EventDto } from './dto/event.dto.js';
import { EventsService } from './events.service.js';

@ApiTags('events')
@ApiExtraModels(EventDto)
@Roles(UserRole.Supervisor, UserRole.Manager)
@Controller('events')
export class EventsController {
  constructor(private readonly eventsService: EventsService) {}

  /** Stream server-sent events that name the user's changed data. */
  @Sse()
  @ApiOkResponse({
    description:
      'Unnamed events whose data is an EventDto, and a heartbeat comment at the start and every 25 seconds. ' +
      'Events are not replayed: refetch after every reconnection.',
    content: {
      'text/event-stream': { schema: { $ref: getSchemaPath(EventDto) } },
    },
  })
  streamEvents(
    @CurrentUser() user: AuthenticatedUser,
  ): Observable<MessageEvent> {
    return this.eventsService.openStream(user);
  }
}

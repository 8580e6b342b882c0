import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { IdParamsDto } from '../common/dto/id-params.dto.js';
import { UserRole } from '../users/user.entity.js';
import { PhotoQueryDto } from './dto/photo-query.dto.js';
import { PhotoSize } from './photo-files.js';
import { PhotosService } from './photos.service.js';

@ApiTags('photos')
@Roles(UserRole.Supervisor, UserRole.Manager)
@Controller('photos')
export class PhotosController {
  constructor(private readonly photosService: PhotosService) {}

  /** A photo taken by the user or by one of their direct reports. */
  @Get(':id')
  @ApiOkResponse({
    content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } },
  })
  async getPhoto(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { id }: IdParamsDto,
    @Query() { size = PhotoSize.Full }: PhotoQueryDto,
    @Res() response: Response,
  ): Promise<void> {
    const photo = await this.photosService.readPhoto(user.id, id, size);
    // Not @Header(), which would make an error response cacheable too.
    response
      .set('Cache-Control', 'private, max-age=31536000, immutable')
      .vary('Authorization')
      .type('jpeg')
      .send(photo);
  }
}

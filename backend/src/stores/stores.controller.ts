import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
  UploadedFiles,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { IdParamsDto } from '../common/dto/id-params.dto.js';
import { AcceptPhotos } from '../photos/photo-upload.js';
import { ApiRevisionConflict } from '../records/api-revision-conflict.decorator.js';
import { BaseRevisionDto } from '../records/dto/base-revision.dto.js';
import { TombstoneDto } from '../records/dto/tombstone.dto.js';
import { UserRole } from '../users/user.entity.js';
import { MAX_STORE_PHOTOS, SaveStoreDto } from './dto/save-store.dto.js';
import { StoreDto } from './dto/store.dto.js';
import { StoresService } from './stores.service.js';

@ApiTags('stores')
@Roles(UserRole.Supervisor)
@Controller('stores')
export class StoresController {
  constructor(private readonly storesService: StoresService) {}

  /** List the user's stores, newest first, including tombstones. */
  @Get()
  listStores(@CurrentUser() user: AuthenticatedUser): Promise<StoreDto[]> {
    return this.storesService.listStores(user.id);
  }

  /** Get one store with its DMS state. */
  @Get(':id')
  getStore(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { id }: IdParamsDto,
  ): Promise<StoreDto> {
    return this.storesService.getStore(user.id, id);
  }

  /** Create, replace or restore one store and queue it for the DMS. Saving a rejected store resubmits it. */
  @Post()
  @HttpCode(HttpStatus.OK)
  @AcceptPhotos('photo', MAX_STORE_PHOTOS)
  @ApiRevisionConflict(StoreDto)
  saveStore(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: SaveStoreDto,
    @UploadedFiles() files: Express.Multer.File[] = [],
  ): Promise<StoreDto> {
    return this.storesService.saveStore(user.id, body, files);
  }

  /** Delete a store that the DMS does not have or has rejected, leaving a tombstone. */
  @Delete(':id')
  @ApiRevisionConflict(StoreDto)
  deleteStore(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { id }: IdParamsDto,
    @Query() { baseRevision }: BaseRevisionDto,
  ): Promise<TombstoneDto> {
    return this.storesService.deleteStore(user.id, id, baseRevision);
  }
}

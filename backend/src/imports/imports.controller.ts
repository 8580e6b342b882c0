import {
  Controller,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Req,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import {
  ApiBody,
  ApiConsumes,
  ApiQuery,
  ApiSecurity,
  ApiTags,
  ApiUnprocessableEntityResponse,
} from '@nestjs/swagger';
import { isObject } from 'class-validator';
import type { Request } from 'express';
import { Public } from '../auth/auth.decorators.js';
import { ValidationException } from '../common/errors/api.exception.js';
import { validateDto } from '../common/validation/validation.pipe.js';
import { API_KEY_SECURITY_SCHEME, ApiKeyGuard } from './api-key.guard.js';
import { ImportBodyDto } from './dto/import-body.dto.js';
import { ImportOptionsDto } from './dto/import-options.dto.js';
import { ImportParamsDto } from './dto/import-params.dto.js';
import { ImportErrorDto, ImportReportDto } from './dto/import-report.dto.js';
import { MAX_FILE_BYTES } from './import-limits.js';
import { ImportsService } from './imports.service.js';
import type { ImportSource } from './readers/read-sheets.js';

function getSource(
  file: Express.Multer.File | undefined,
  rows: unknown,
): ImportSource {
  if (file) {
    return file.buffer;
  }
  if (
    Array.isArray(rows) &&
    rows.length > 0 &&
    rows.every(isObject<Record<string, unknown>>)
  ) {
    return rows;
  }
  throw new ValidationException([
    {
      field: 'rows',
      message:
        'rows must be a non-empty array of objects, unless a multipart file is sent',
    },
  ]);
}

/** Unknown options are refused: a misspelt dryRun must not write. */
async function parseOptions(fields: object): Promise<ImportOptionsDto> {
  const options = await validateDto(ImportOptionsDto, fields);
  const unknownNames = Object.keys(fields).filter(
    (name) => !Object.hasOwn(options, name),
  );
  if (unknownNames.length > 0) {
    throw new ValidationException(
      unknownNames.map((field) => ({
        field,
        message: `${field} is not one of the options dryRun, skipInvalidRows, asOf, snapshot`,
      })),
    );
  }
  return options;
}

@ApiTags('integration')
@ApiSecurity(API_KEY_SECURITY_SCHEME)
@Public()
@UseGuards(ApiKeyGuard)
@Controller('integration/imports')
export class ImportsController {
  constructor(private readonly importsService: ImportsService) {}

  /** Import a CSV or XLSX file, or JSON rows */
  @Post(':type')
  @HttpCode(HttpStatus.OK)
  @UseInterceptors(
    FileInterceptor('file', {
      limits: { fileSize: MAX_FILE_BYTES, fields: 10 },
    }),
  )
  @ApiConsumes('application/json', 'multipart/form-data')
  @ApiQuery({ type: ImportOptionsDto })
  @ApiBody({ type: ImportBodyDto })
  @ApiUnprocessableEntityResponse({ type: ImportErrorDto })
  async runImport(
    @Param() { type }: ImportParamsDto,
    @Req() request: Request,
  ): Promise<ImportReportDto> {
    // `rows` bypasses the validation pipe, which would deep-copy up to 500,000 objects.
    const { rows, ...fields } = (request.body ?? {}) as ImportBodyDto;
    const source = getSource(request.file, rows);
    const options = await parseOptions({ ...request.query, ...fields });
    return this.importsService.runImport(type, source, options);
  }
}

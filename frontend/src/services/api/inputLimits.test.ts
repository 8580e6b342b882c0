import openApi from '../../../../backend/openapi.json';
import {
  INPUT_LIMITS,
  MAX_INSIGHT_PHOTOS,
  MAX_LEAVE_DAYS_AHEAD,
  MAX_VISITS_PER_DAY,
  MAX_VISITS_PER_REQUEST,
} from './inputLimits';

const { paths } = openApi;
const {
  ChangePasswordDto,
  SaveInsightDto,
  SaveStoreDto,
  SaveVisitsDto,
  VisitChangeDto,
} = openApi.components.schemas;

it('has the text limits of openapi.json', () => {
  expect({
    insightText: SaveInsightDto.properties.text,
    skipReason: VisitChangeDto.properties.reason,
    storeName: SaveStoreDto.properties.name,
    storeOwnerLabel: SaveStoreDto.properties.ownerLabel,
    storeChannel: SaveStoreDto.properties.channel,
    storeAddress: SaveStoreDto.properties.address,
    password: ChangePasswordDto.properties.newPassword,
  }).toMatchObject(INPUT_LIMITS);
});

it.each([
  [
    'MAX_VISITS_PER_DAY',
    MAX_VISITS_PER_DAY,
    paths['/visits/{id}'].put['x-max-visits-per-day'],
  ],
  [
    'MAX_VISITS_PER_REQUEST',
    MAX_VISITS_PER_REQUEST,
    SaveVisitsDto.properties.visits.maxItems,
  ],
  [
    'MAX_INSIGHT_PHOTOS',
    MAX_INSIGHT_PHOTOS,
    SaveInsightDto.properties.photos.maxItems,
  ],
  [
    'MAX_LEAVE_DAYS_AHEAD',
    MAX_LEAVE_DAYS_AHEAD,
    paths['/attendance/{date}'].put['x-max-days-ahead'],
  ],
])('has the %s of openapi.json', (_name, appLimit, serverLimit) => {
  expect(appLimit).toBe(serverLimit);
});

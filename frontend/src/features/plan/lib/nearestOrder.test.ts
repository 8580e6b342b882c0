import type { VisitStatus } from '../../../domain/visits/visitStatus';
import type { Coordinates } from '../../../utils/geo';
import { findNearestOrder } from './nearestOrder';

const origin = { lat: 13, lng: 80 };

function buildStop(
  name: string,
  lat: number | null,
  status: VisitStatus = 'planned',
) {
  return { name, lat, lng: lat && 80, status };
}

function orderNames(
  position: Coordinates | null,
  stops: ReturnType<typeof buildStop>[],
) {
  return findNearestOrder(position, stops).map((stop) => stop.name);
}

describe('findNearestOrder', () => {
  it('keeps finished visits on top', () => {
    const stops = [
      buildStop('far', 13.02),
      buildStop('done', 13.09, 'done'),
      buildStop('near', 13.01),
      buildStop('skipped', 13.05, 'skipped'),
    ];

    expect(orderNames(origin, stops)).toEqual([
      'done',
      'skipped',
      'near',
      'far',
    ]);
  });

  it('puts stops without coordinates last', () => {
    const stops = [
      buildStop('unmapped', null),
      buildStop('far', 13.02),
      buildStop('near', 13.01),
    ];

    expect(orderNames(origin, stops)).toEqual(['near', 'far', 'unmapped']);
  });

  it('keeps the first stop without a fix', () => {
    const stops = [
      buildStop('north', 13.03),
      buildStop('south', 13.01),
      buildStop('middle', 13.02),
    ];

    expect(orderNames(null, stops)).toEqual(['north', 'middle', 'south']);
  });

  it('keeps a first stop that has no coordinates without a fix', () => {
    expect(
      orderNames(null, [
        buildStop('unmapped', null),
        buildStop('mapped', 13.01),
      ]),
    ).toEqual(['unmapped', 'mapped']);
  });
});

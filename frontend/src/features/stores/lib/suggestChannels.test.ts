import { suggestChannels } from './suggestChannels';

describe('suggestChannels', () => {
  it('orders the channels of the territory by frequency', () => {
    const retailers = ['Bakery', 'Chemist', null, null, null, 'Chemist'].map(
      (channel) => ({ channel }),
    );

    expect(suggestChannels(retailers)).toEqual(['Chemist', 'Bakery']);
  });

  it('falls back to defaults when no retailer has a channel', () => {
    expect(suggestChannels([{ channel: null }])).toContain('Kirana');
  });
});

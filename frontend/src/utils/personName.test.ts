import { getGivenName, getInitials } from './personName';

describe('getInitials', () => {
  it.each([
    ['Meera Krishnan', 'MK'],
    ['meera r. krishnan', 'MK'],
    ['S.Karthik', 'SK'],
    ['Selvi', 'S'],
    ['மீரா கிருஷ்ணன்', 'மக'],
  ])('abbreviates %s as %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('getGivenName', () => {
  it.each([
    ['Meera Krishnan', 'Meera'],
    ['S. Karthik', 'Karthik'],
    ['A B', 'A B'],
  ])('shortens %s to %s', (name, expected) => {
    expect(getGivenName(name)).toBe(expected);
  });
});

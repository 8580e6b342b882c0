export const mapText = {
  pin: (name: string, description: string) => `Pin: ${name}, ${description}`,
  cluster: (count: number, visitedCount: number) =>
    `Group of ${count} shops, ${visitedCount} visited`,
  sharedPositionTitle: (count: number) => `${count} shops at this spot`,
  showMyPosition: 'Show my position',
  showAll: 'Show all pins',
  navigateTo: (name: string) => `Navigate to ${name}`,
  navigationFailed: 'No maps app could be opened on this phone',
  unavailable:
    'This version of the app has no map. Navigate still opens your maps app.',
  noPins: 'There is no saved location to show on the map.',
} as const;

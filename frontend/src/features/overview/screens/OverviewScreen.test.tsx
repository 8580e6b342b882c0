import { screen } from '@testing-library/react-native';
import {
  buildKpis,
  buildOverview,
  buildUser,
} from '../../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../../dev/fakes/api/FakeApiServer';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

const SUPERVISORS = [
  {
    userId: 'farah',
    name: 'Farah Sheikh',
    ...buildKpis({ target: { numerator: 812, denominator: 1000 } }),
  },
  {
    userId: 'joseph',
    name: 'Joseph Thomas',
    ...buildKpis({
      target: { numerator: 580, denominator: 1000 },
      planAdherence: { numerator: 30, denominator: 40 },
    }),
  },
];

function renderOverview(role: 'supervisor' | 'manager') {
  const server = new FakeApiServer();
  server.user = buildUser({ role });
  server.data.overview = ({ month }) =>
    buildOverview({
      region: buildKpis({
        coverage: { numerator: 908, denominator: 1560 },
        retailersBilled:
          month === '2027-01' ? { numerator: 1204, denominator: 1560 } : null,
      }),
      own: buildKpis({ coverage: { numerator: 250, denominator: 400 } }),
      supervisors: role === 'manager' ? SUPERVISORS : [],
    });
  return renderApp('/overview', { server });
}

describe('Control Overview', () => {
  it.each([
    [
      'supervisor',
      /58\.2%.*908 of 1,560 retailers visited.*You: 62\.5%.*250 of 400/,
    ],
    [
      'manager',
      /58\.2%.*908 of 1,560 retailers visited.*Your team: 62\.5%.*250 of 400/,
    ],
  ] as const)(
    "shows a %s's own figure beside the region's",
    async (role, expected) => {
      await renderOverview(role);

      expect(screen.getByLabelText('Coverage')).toHaveTextContent(expected);
    },
  );

  it('shows a dash for a figure with a zero denominator', async () => {
    await renderOverview('supervisor');

    expect(screen.getByLabelText('Attendance')).toHaveTextContent(/^—/);
  });

  it('shows retailers billed for the current month', async () => {
    await renderOverview('supervisor');

    expect(screen.getByTestId('kpi-retailersBilled')).toHaveTextContent(
      /1,204 of 1,560 ordered this month.*77\.2%/,
    );
  });

  it('leaves out retailers billed for an earlier month', async () => {
    await renderOverview('supervisor');

    await pressButton('Previous month');

    expect(screen.getByText('Plan kept')).toBeOnTheScreen();
    expect(screen.queryByText('Retailers billed')).toBeNull();
  });

  it("lists a manager's supervisors by lowest target percentage", async () => {
    await renderOverview('manager');

    const [firstRow, secondRow] = screen.getAllByTestId('supervisor-kpis');
    expect(firstRow).toHaveTextContent(/Joseph Thomas.*58\.0%/);
    expect(secondRow).toHaveTextContent(/Farah Sheikh.*81\.2%/);
  });

  it("shows a supervisor's numerators and denominators in a sheet", async () => {
    await renderOverview('manager');

    await pressButton(/Joseph Thomas/);

    expect(screen.getByText('30 of 40 visits due')).toBeOnTheScreen();
  });
});

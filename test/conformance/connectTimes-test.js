import {conditions} from '../../dev/air/conditions';
import {csvRows, readPublicData} from './publicData';

const counts = csvRows(readPublicData('herald-connect-time.csv')).map(
  ([, count]) => Number(count),
);

it.each([1, 2, 3])(
  "gives the air Herald's share of connections made within %d s",
  seconds => {
    const ours = conditions.connectTimes
      .slice(0, seconds)
      .reduce((sum, {share}) => sum + share, 0);

    expect(ours).toBeCloseTo(counts[seconds - 1] / counts.at(-1), 2);
  },
);

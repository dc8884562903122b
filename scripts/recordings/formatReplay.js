import Table from 'cli-table3';
import { max, mean } from 'simple-statistics';

export const formatReplayJson = (file, swings) =>
  JSON.stringify({
    file,
    swings: swings.map((swing) => ({
      t: swing.t,
      detectionTimeS: swing.detectionTimeS,
      side: swing.side,
      speedKmh: swing.speedKmh,
      pronationOk: swing.pronationOk,
      pronationRadS: swing.pronationRadS,
      peakGyroRadS: swing.peakGyroRadS,
    })),
  });

const formatTotals = (swings) => {
  const forehandCount = swings.filter((swing) => swing.side === 'forehand').length;
  const tapCount = swings.filter((swing) => swing.pronationOk).length;
  const speedsKmh = swings.map((swing) => swing.speedKmh);
  return [
    `Swings: ${swings.length} (${forehandCount} forehand, ${swings.length - forehandCount} backhand)`,
    `Pronated: ${tapCount} (${Math.round((100 * tapCount) / swings.length)}%)`,
    `Speed: ${mean(speedsKmh).toFixed(1)} km/h average, ${max(speedsKmh).toFixed(1)} km/h fastest`,
  ].join('\n');
};

export const formatReplayTable = (file, swings) => {
  if (swings.length === 0) return `${file}\nSwings: 0\n`;

  const table = new Table({
    head: ['#', 'Time (s)', 'Side', 'Speed (km/h)', 'Turn (rad/s)', 'Verdict', 'Tap'],
    colAligns: ['right', 'right', 'left', 'right', 'right', 'left', 'left'],
    style: { head: [], border: [], compact: true },
  });
  swings.forEach((swing, index) => {
    table.push([
      index + 1,
      swing.t.toFixed(2),
      swing.side,
      swing.speedKmh.toFixed(1),
      swing.pronationRadS.toFixed(2),
      swing.verdictLabel,
      swing.pronationOk ? 'yes' : '',
    ]);
  });
  return `${file}\n${table.toString()}\n${formatTotals(swings)}\n`;
};

import { createInterface } from 'node:readline';

import { readLine } from '@core/lines/read-line';
import { showAmount } from '@core/quantity/show';

export async function linesCommand({ from, to }: { from?: number; to?: number }): Promise<void> {
  if ((from === undefined) !== (to === undefined)) throw new Error('Give both --from and --to, or neither.');

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const readings = readLine(line).map((reading) => {
      const { name, amount, unit, allergenTags, dependsOnBrand, recognised } = reading;
      const scaled = from && to ? showAmount(reading, from, to) : undefined;
      return { name, amount, unit, allergenTags, dependsOnBrand, recognised, scaled };
    });
    console.log(JSON.stringify(readings));
  }
}

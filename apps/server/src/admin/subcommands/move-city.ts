import type { Command } from 'commander';
import { assignCities } from '../../coverage/assign-cities';
import { resolveBranch, resolveCityName } from '../resolve-options';
import { runAction } from '../run-action';

export function defineMoveCity(program: Command): void {
  program
    .command('move-city')
    .description('set the branch that delivers to a city')
    .requiredOption('--city <city>', 'a kota or kabupaten, such as "Kota Cimahi"')
    .requiredOption('--branch <code>', 'the code of the delivering branch')
    .action((options: { city: string; branch: string }) =>
      runAction(async (context) => {
        const city = resolveCityName(options.city);
        const branch = await resolveBranch(context, options.branch);
        await assignCities(context, branch.id, [city]);
        return `${branch.code} now delivers to ${city}.`;
      }),
    );
}

import {parseArgs} from 'node:util';
import {z} from 'zod';
import {RULES, checkRules} from './rules';

const {values} = parseArgs({
  options: {
    runs: {type: 'string', default: '2000'},
    seed: {type: 'string', default: '1'},
  },
});
const options = z
  .object({
    runs: z.coerce.number().int().positive(),
    seed: z.coerce.number().int(),
  })
  .parse(values);

await checkRules(Object.values(RULES), options);
console.log(
  `${options.runs} simulated stories from seed ${options.seed} broke no rule.`,
);

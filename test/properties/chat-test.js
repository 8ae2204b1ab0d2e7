import {RULES, checkRules} from './rules';

it.each(Object.keys(RULES).map((name, index) => [name, index]))(
  '%s',
  async (name, seed) => {
    await expect(
      checkRules([RULES[name]], {runs: 25, seed}),
    ).resolves.toBeUndefined();
  },
);

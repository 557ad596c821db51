import { InvalidArgumentError, Option } from 'commander';

function parseSeed(text: string): number {
  if (!/^\d{1,9}$/.test(text))
    throw new InvalidArgumentError('Expected an integer from 0 to 999999999.');
  return Number(text);
}

export const seedOption = new Option('--seed <integer>', 'the seed of every random choice')
  .argParser(parseSeed)
  .default(1);

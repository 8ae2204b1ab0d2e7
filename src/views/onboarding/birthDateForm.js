import {birthDateSchema} from '@earshot/contract/account';
import {compact} from '@earshot/contract/text';
import {z} from 'zod';

const digits = (pattern, message) =>
  z.string().overwrite(compact).regex(pattern, message);

// Three boxes, since "01/02/1990" means different days in different countries.
const birthDatePartsSchema = z
  .object({
    day: digits(/^\d{1,2}$/, 'Enter the day as a number.'),
    month: digits(/^\d{1,2}$/, 'Enter the month as a number from 1 to 12.'),
    year: digits(/^\d{4}$/, 'Enter the year with four digits.'),
  })
  .transform(
    ({day, month, year}) =>
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  )
  .pipe(birthDateSchema);

export {birthDatePartsSchema};

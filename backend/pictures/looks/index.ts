import { BASES } from './bases';
import { BITS } from './bits';
import { CAKES } from './cakes';
import { CUPS } from './cups';
import { DRESSINGS } from './dressings';
import { EGGS } from './eggs';
import { LEAVES } from './leaves';
import { MEATS } from './meats';
import { morsel } from './morsel';
import { PASTA } from './pasta';
import { PRODUCE } from './produce';
import { SEAFOOD } from './seafood';

/** Every way in which a food can be drawn. */
export const LOOKS = {
  ...BASES,
  ...BITS,
  ...CAKES,
  ...CUPS,
  ...DRESSINGS,
  ...EGGS,
  ...LEAVES,
  ...MEATS,
  ...PASTA,
  ...PRODUCE,
  ...SEAFOOD,
  morsel,
};

export type LookName = keyof typeof LOOKS;

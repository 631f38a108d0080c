/** Groups of foods that several plans ask the pantry for. */
export const FLESH = '@poultry @meat @minced-meat @fish @seafood';
export const DOUGH = '@flour @dough @bread';
export const PULSES = '@dried-bean @legume';
export const TOMATO = 'tomato tomato-paste passata pizza-sauce pasta-sauce';
export const CREAM =
  'yogurt labneh cooking-cream whipping-cream sour-cream qishta clotted-cream coconut-milk coconut-cream';
export const WHIPPED = 'whipping-cream whipped-topping frosting cream-cheese mascarpone qishta clotted-cream';
export const CHOCOLATE = 'chocolate ganache chocolate-sauce chocolate-spread';
export const SYRUP =
  'honey date-molasses maple-syrup caramel-sauce grape-molasses carob-molasses molasses golden-syrup sugar-syrup';
export const MELTING_CHEESE =
  'mozzarella cheddar kashkaval akkawi gouda emmental provolone roumi halloumi nabulsi cheese-slices vegan-cheese';
export const LEAFY =
  'lettuce arugula watercress mixed-greens purslane spinach kale chard mallow dandelion-greens water-spinach bok-choy mustard-greens sorrel fresh-fenugreek';
export const CITRUS = 'lemon lime lemon-juice lime-juice';
export const SAUCY = `${TOMATO} ${CREAM} @sauce`;

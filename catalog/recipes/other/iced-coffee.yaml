title: آيس كوفي
aliases: [قهوة باردة, قهوة مثلجة بالحليب, آيس لاتيه, نسكافيه بارد, Iced Coffee]
about: قهوة باردة بالحليب بلا آلة، تُرجّ في برطمان فتعلوها رغوة.
course: drink
labels: [classic]
serves: 2
minutes: {prep: 5}
equipment: [برطمان بغطاء]
picture: cold-drink brown
steps:
- do: نضع النسكافيه والسكر والماء في برطمان، ونحكم غطاءه ونرجّه بقوة.
  add: [instant-coffee 4 tsp, sugar 4 tsp, water 80 ml (فاتر)]
  cue: يذوب السكر وتعلو رغوة فاتحة.
- do: نملأ الكؤوس بالثلج ونصب فيها الحليب البارد.
  add: [ice 10, milk 360 ml or oat-milk or almond-milk]
- do: نصب القهوة برغوتها فوقه، ونقلّب قبل الشرب.

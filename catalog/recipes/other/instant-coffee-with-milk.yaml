title: نسكافيه بالحليب
aliases: [نسكافيه, نسكافيه باللبن, قهوة بالحليب, قهوة سريعة التحضير, Instant Coffee with Milk]
about: رغوته من خفق القهوة والسكر بقطرات ماء في الكوب نفسه.
course: drink
serves: 1
minutes: {prep: 4, cook: 3}
picture: hot-drink brown
steps:
- do: نخفق النسكافيه والسكر والماء في الكوب بملعقة خفقًا سريعًا.
  add: [instant-coffee 1.5 tsp, sugar 2 tsp, water 1.5 tsp (ساخن)]
  skill: [whisk]
  cue: يصير معجونًا كثيفًا فاتح اللون.
- do: نسخّن الحليب على نار متوسطة 3 دقائق.
  add: [milk 1 cup or oat-milk or soy-milk]
  timer: 3
  cue: يتصاعد بخاره وتظهر فقاعات صغيرة عند الحواف.
- do: نصبه في الكوب ببطء ونقلّب من القاع حتى تطفو الرغوة.

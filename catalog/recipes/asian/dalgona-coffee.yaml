title: قهوة دالغونا
aliases: [القهوة الكورية المخفوقة, دالجونا كوفي, Dalgona Coffee]
about: رغوتها لا تقوم إلا بالقهوة السريعة، واسمها من حلوى بلونها.
course: drink
serves: 2
minutes: {prep: 8}
equipment: [مضرب كهربائي]
picture: cold-drink brown
steps:
- do: نخفق القهوة سريعة الذوبان والسكر والماء الساخن حتى تصير رغوة فاتحة ثابتة.
  add: [instant-coffee 2 tbsp, sugar 2 tbsp, water 2 tbsp]
  skill: [whisk]
- do: نوزع الثلج والحليب في الأكواب.
  add: [ice 8, milk 400 ml or rice-milk]
- do: نكوّم الرغوة على الوجه ونحرّك قبل الشرب.

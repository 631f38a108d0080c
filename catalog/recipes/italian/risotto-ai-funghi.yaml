title: ريزوتو بالفطر
aliases: [ريزوتو المشروم, روزيتو, Mushroom Risotto]
about: من الشمال الإيطالي، وعمق طعمه من ماء نقع البورتشيني المجفف.
course: main
serves: 4
minutes: {prep: 15, cook: 35, wait: 20}
picture: rice-bowl brown
steps:
- do: ننقع البورتشيني في بعض المرق الساخن 20 دقيقة، ثم نفرمه ونصفي منقوعه فوق بقية المرق.
  add: [porcini 20 g (مجفف), vegetable-stock 1.2 l]
  wait: 20
  skill: [soak]
- do: نحمّر الفطر في زيت الزيتون على نار عالية 7 دقائق ونرفعه.
  add: [mushroom 350 g (شرائح), olive-oil 2 tbsp]
  timer: 7
  skill: [brown]
  cue: يجف ماؤه ويتحمر.
- do: نشوّح البصل في زيت الزيتون على نار متوسطة 6 دقائق، ونضيف الأرز والملح في آخرها.
  add: [onion 1 (مفروم), olive-oil 2 tbsp, arborio-rice 320 g, salt 1.25 tsp]
  timer: 6
  skill: [saute]
  cue: تشفّ أطراف الحبات.
- do: نضيف البورتشيني ثم المرق الساخن مغرفة مغرفة، ونحرك 18 دقيقة.
  timer: 18
  skill: [risotto]
  cue: تلين الحبة ويثخن ما حولها.
- do: نطفئ النار ونقلّب الفطر والزبدة والبارميزان والبقدونس.
  add: [butter 40 g or olive-oil 2 tbsp, parmesan 60 g optional, parsley 2 tbsp (مفروم)]

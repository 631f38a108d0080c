title: ياكيتوري
aliases: [أسياخ دجاج يابانية, Yakitori]
about: أسياخ دجاج وبصل أخضر لا تُنقع، بل تُدهن بالصلصة في آخر الشوي.
course: main
serves: 4
minutes: {prep: 25, cook: 20}
equipment: [شواية]
picture: skewers brown
steps:
- do: نغلي صلصة الصويا والسكر البني والماء وخل الأرز 7 دقائق.
  add: [soy-sauce 5 tbsp or coconut-aminos, brown-sugar 3 tbsp, water 80 ml, rice-vinegar 1 tsp]
  timer: 7
  skill: [reduce]
  cue: تنقص إلى النصف.
- do: نشك الدجاج والبصل الأخضر بالتناوب في أعواد شواء مبللة.
  add: [chicken-thigh 700 g (مكعبات بلا عظم), green-onion 8 (الجزء الغليظ), skewer 12]
  skill: [skewer]
- do: نشويها على نار متوسطة 4 دقائق لكل وجه.
  timer: 4
  skill: [grill]
  cue: تتحمر الأطراف.
- do: ندهنها بالصلصة مرارًا ونقلبها 3 دقائق.
  timer: 3
  cue: تلمع ولا أثر للون الوردي.

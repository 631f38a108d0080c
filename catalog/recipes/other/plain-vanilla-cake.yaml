title: كيكة عادية بالفانيليا
aliases: [كيكة عادية, كيكة سادة, كيكة الفانيليا, كيكة الخلاط, كيكة البيت, كيك سادة, Plain Vanilla Cake]
about: أول كيكة يتعلمها المبتدئ، بالزيت وفي وعاء واحد. يصلح الخلاط لسوائلها، أما الدقيق فيُقلّب باليد.
course: sweet
labels: [classic, kids]
serves: 8
minutes: {prep: 15, cook: 38, wait: 15}
equipment: [فرن, قالب دائري 24 سم]
picture: cake golden
steps:
- do: نسخّن الفرن على 180 درجة، وندهن القالب بالزيت ونرشه بالدقيق وننفض الزائد.
  add: [vegetable-oil 2 tsp, flour 1 tbsp or gluten-free-flour]
- do: نخفق البيض والسكر والفانيليا بالمضرب أو في الخلاط، ثم نخلط معها الزيت والحليب.
  add: [egg 3 (بحرارة الغرفة), sugar 1 cup, vanilla 2 tsp (سائلة), vegetable-oil 0.5 cup, milk 0.75 cup or soy-milk or orange-juice]
  skill: [whisk]
  cue: يصير الخليط فاتحًا كثير الرغوة.
- do: ننخل الدقيق والبيكنج باودر والملح فوق الخليط في وعاء، ونقلّب برفق لأن كثرة الخلط تقسّيها.
  add: [flour 2 cup or gluten-free-flour, baking-powder 2.5 tsp or gluten-free-baking-powder, salt pinch]
  skill: [mix-batter]
  cue: لا يبقى دقيق جاف.
- do: نصبه في القالب ونخبزه على الرف الأوسط على 180 درجة 38 دقيقة، ولا نفتح الفرن إلا قرب النهاية.
  timer: 38
  skill: [bake]
  cue: يذهّب وجهها ويخرج العود من وسطها نظيفًا.
- do: نتركها في القالب 15 دقيقة، ثم نمرر سكينًا حولها ونقلبها.
  wait: 15

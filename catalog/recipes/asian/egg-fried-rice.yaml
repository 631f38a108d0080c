title: أرز صيني مقلي بالبيض
aliases: [رز صيني, فرايد رايس, Egg Fried Rice]
about: يُصنع من أرز اليوم السابق المحفوظ في الثلاجة، لأن حبّه الجاف لا يتعجن.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 10, cook: 10}
picture: rice-bowl golden
steps:
- do: نخفق البيض ونقلّبه في الزيت على نار قوية دقيقة، ثم نرفعه.
  add: [egg 3, vegetable-oil 1 tbsp]
  timer: 1
  skill: [scramble]
  cue: يتماسك قطعًا طرية.
- do: نشوّح الجزر والبازلاء والثوم في الزيت 3 دقائق.
  add: [carrot 1 (مكعبات صغيرة), green-pea 100 g, garlic 2 (مفروم), vegetable-oil 2 tbsp]
  timer: 3
  skill: [saute]
  cue: يلين الجزر قليلًا.
- do: نضيف الأرز المطبوخ ونفكك كتله ونقلّبه على أقوى نار 4 دقائق.
  add: [cooked-rice 700 g (بارد)]
  timer: 4
  skill: [stir-fry]
  cue: يسخن كله وتتقافز حباته.
- do: نعيد البيض ونقلّبه مع صلصة الصويا والملح وزيت السمسم والبصل الأخضر.
  add: [soy-sauce 2 tbsp or coconut-aminos, salt 0.25 tsp, sesame-oil 1 tsp optional, green-onion 3 (مفروم)]

title: تمبيه بالصويا الحلوة
aliases: [تيمبي أوريك, Tempe Orek]
about: عيدان من قالب الصويا المخمر الذي ابتكرته جاوة، تُقلى ثم تُلمّع.
course: side
serves: 4
minutes: {prep: 12, cook: 14}
picture: saute brown finger
steps:
- do: نقلي التمبيه في الزيت 7 دقائق ونرفعه.
  add: [tempeh 350 g (عيدان), vegetable-oil 5 tbsp]
  timer: 7
  skill: [pan-fry]
  cue: يصير ذهبيًا.
- do: نشوّح الشالوت والثوم والفلفل الأحمر والخولنجان 3 دقائق.
  add: [shallot 4, garlic 3, red-chili 2, galangal 10 g (شرائح)]
  timer: 3
  skill: [saute]
  cue: يذبل الشالوت.
- do: نعيده مع صلصة الصويا الحلوة والملح والماء ونقلّب 3 دقائق.
  add: [sweet-soy-sauce 3 tbsp, salt 0.5 tsp, water 4 tbsp]
  timer: 3
  cue: تجف الصلصة عليه.

title: يخنة التوفو الكورية الحارة
aliases: [سوندوبو, Sundubu Jjigae]
about: تصل إلى المائدة وهي تغلي في قدر فخاري صغير.
course: soup
serves: 2
minutes: {prep: 10, cook: 14}
picture: soup red
steps:
- do: نشوّح البصل والثوم والفلفل الكوري في الزيت على نار هادئة 3 دقائق.
  add: [onion 0.5 (مفروم), garlic 3, gochugaru 1.5 tbsp, vegetable-oil 2 tbsp]
  timer: 3
  skill: [saute]
  cue: يحمر الزيت.
- do: نضيف الداشي وصلصة الصويا والملح والفطر ونغلي 5 دقائق.
  add: [dashi 350 ml or vegetable-stock, soy-sauce 1 tbsp, salt 0.25 tsp, mushroom 80 g (شرائح)]
  timer: 5
  cue: يلين الفطر.
- do: نضيف التوفو قطعًا كبيرة والروبيان، ونكسر البيض فوقهما ونطهو 5 دقائق.
  add: [silken-tofu 350 g, shrimp 120 g optional, egg 2 optional]
  timer: 5
  skill: [simmer]
  cue: يتورد الروبيان ويجمد البياض.

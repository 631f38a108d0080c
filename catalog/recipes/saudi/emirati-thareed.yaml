title: ثريد إماراتي
aliases: [ثريد, فريد, ثريد لحم, Thareed]
about: خبز رقاق مشرّب بصالونة اللحم والخضار، طبق الإفطار الأول في الإمارات وقطر.
course: main
labels: [ramadan]
serves: 6
minutes: {prep: 20, cook: 115}
picture: fatteh orange
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [bone-in-lamb 1 kg, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الثوم والطماطم ومعجونها والبهارات واللومي والماء، ونطهو مغطى 75 دقيقة.
  add: [garlic 4, tomato 3 (مفرومة), tomato-paste 2 tbsp, gulf-spice 1.5 tbsp, turmeric 1 tsp, dried-lime 2, water 2 l]
  timer: 75
  skill: [simmer]
  cue: يطرى اللحم.
- do: نضيف البطاطس والجزر والكوسا والملح ونطهو 28 دقيقة.
  add: [potato 3 (أنصاف), carrot 2 (قطع كبيرة), zucchini 2 (قطع كبيرة), salt 1 tbsp]
  timer: 28
  skill: [stew]
  cue: تلين الخضار.
- do: نكسر الرقاق في طبق عميق ونسقيه بالمرق، ونرتب فوقه اللحم والخضار والكزبرة الخضراء.
  add: [regag 250 g, cilantro 0.25]
  skill: [layer]

title: سبرينغ رول بالخضار
aliases: [سبرنج رول, سبرنغ رول, لفائف الربيع, سبرينج رول, سبرنق رول, Vegetable Spring Rolls]
about: سُميت باسم عيد الربيع الصيني، وصارت من مقبلات رمضان في بيوت عربية كثيرة.
course: side
labels: [classic, ramadan]
serves: 6
minutes: {prep: 35, cook: 18, wait: 20}
picture: rolls golden finger
steps:
- do: نقلّب الملفوف والجزر والفطر والثوم في الزيت على نار قوية 5 دقائق، ونتبلها بصلصة الصويا.
  add: [cabbage 400 g (خيوط), carrot 2 (مبشور), mushroom 120 g (مفروم), garlic 2, vegetable-oil 2 tbsp, soy-sauce 2 tbsp or coconut-aminos]
  timer: 5
  skill: [stir-fry]
  cue: تذبل ويجف ماؤها.
- do: نبرّد الحشوة في مصفاة 20 دقيقة.
  wait: 20
- do: نضع الحشوة عند زاوية رقائق السبرينغ رول، ونثني الجانبين ونلف بإحكام، ونلصق الطرف بالدقيق الممزوج بالماء.
  add: [spring-roll-wrapper 18, flour 1 tbsp, water 2 tbsp]
  skill: [seal-pastry]
- do: نقليها في الزيت على 175 درجة 4 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 4
  skill: [deep-fry]
  cue: ذهبية مقرمشة.

title: خاو سوي
aliases: [نودلز الكاري من شيانغ ماي, Khao Soi]
about: حمله تجار يونان الصينية المسلمون إلى شمال تايلاند، ويجمع نودلز مسلوقة ومقلية.
course: main
serves: 4
minutes: {prep: 20, cook: 50}
picture: noodle-soup orange
steps:
- do: نقلّب معجون الكاري الأحمر والكركم والزنجبيل والهيل الأسود في الزيت 3 دقائق.
  add: [red-curry-paste 3 tbsp, turmeric 1.5 tsp, ginger 20 g (مبشور), black-cardamom 1, vegetable-oil 2 tbsp]
  timer: 3
  cue: يفوح المعجون.
- do: نضيف الدجاج وحليب جوز الهند والماء وصلصة الصويا والسكر، ونطهو بغطاء موارب على نار هادئة 40 دقيقة.
  add: [chicken-drumstick 8, coconut-milk 500 ml, water 600 ml, soy-sauce 2.5 tbsp or coconut-aminos, sugar 1 tbsp]
  timer: 40
  skill: [simmer]
  cue: ينفصل عن العظم.
- do: نقلي حفنة من نودلز البيض في الزيت على 175 درجة دقيقة.
  add: [egg-noodle 450 g (طازجة), vegetable-oil (للقلي)]
  timer: 1
  skill: [deep-fry]
  cue: تنتفخ وتتقرمش.
- do: نسلق باقيها 3 دقائق ونغمره بالكاري، ونتوّجه بالمقلي والشالوت والليمون الأخضر.
  add: [shallot 2, lime 1]
  timer: 3
  cue: تلين النودلز.
